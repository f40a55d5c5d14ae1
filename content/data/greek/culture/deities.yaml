- headword: Hestia
  originalName: Ἑστία
  category: deity
  minLevel: 2
  child: La déesse qui veille sur le feu de la maison.
  text: Déesse du foyer, fille aînée de Cronos et de Rhéa. Les Romains l'identifient à Vesta.
  related: [Cronos, Rhéa]
  words: [ἑστία]
- headword: Perséphone
  originalName: Περσεφόνη
  category: deity
  minLevel: 2
  child: La fille de Déméter, dont le retour sur terre ramène le printemps.
  text: Fille de Déméter, enlevée par Hadès et devenue reine des Enfers. Pour y avoir goûté une grenade, elle doit y retourner chaque année.
  otherNames: [Coré]
  related: [Déméter, Hadès, Enfers]
- headword: Éros
  originalName: Ἔρως
  category: deity
  minLevel: 2
  child: Le petit dieu ailé dont les flèches rendent amoureux.
  text: Dieu ailé du désir amoureux, armé d'un arc. Puissance primordiale chez Hésiode, il passe ensuite pour le fils d'Aphrodite.
  related: [Hésiode, Aphrodite]
  words: [ἔρως]
- headword: Pan
  originalName: Πάν
  category: deity
  minLevel: 2
  child: Le dieu des bergers, qui a des cornes et des pattes de bouc.
  text: Dieu des bergers d'Arcadie, aux cornes et aux pieds de bouc. Inventeur de la syrinx, il provoque des terreurs soudaines.
  related: [Arcadie, syrinx]
- headword: Cronos
  originalName: Κρόνος
  category: deity
  minLevel: 2
  child: Le père de Zeus, qui avalait ses enfants.
  text: Roi des Titans, qui avalait ses enfants de peur d'être détrôné. Il avait mutilé son père Ouranos et fut renversé par Zeus.
  otherNames: [Kronos]
  related: [Titans, Ouranos, Zeus]
- headword: Rhéa
  originalName: Ῥέα
  category: deity
  minLevel: 3
  child: La mère de Zeus, qui le sauva en le remplaçant par une pierre.
  text: Épouse de Cronos et mère de Zeus. Elle cacha son dernier-né en Crète et fit avaler à son mari une pierre emmaillotée.
  related: [Cronos, Zeus, Crète]
- headword: Gaïa
  originalName: Γαῖα
  category: deity
  minLevel: 2
  child: La déesse Terre, grand-mère de Zeus.
  text: Déesse primordiale qui personnifie la Terre. Elle enfanta Ouranos, puis conçut de lui les Titans.
  related: [Ouranos, Titans, Zeus]
  words: [γῆ]
- headword: Ouranos
  originalName: Οὐρανός
  category: deity
  minLevel: 3
  child: Le dieu Ciel, mari de la Terre.
  text: Dieu primordial qui personnifie le Ciel étoilé. Fils et époux de Gaïa, il fut mutilé par Cronos.
  related: [Gaïa, Cronos]
  words: [οὐρανός]
- headword: Chaos
  originalName: Χάος
  category: deity
  minLevel: 3
  child: Le grand vide qui existait avant le monde.
  text: Vide béant apparu avant toute chose, selon Hésiode. De lui naquirent Érèbe et Nyx.
  related: [Hésiode, Érèbe, Nyx]
- headword: Titans
  originalName: Τιτᾶνες
  category: deity
  minLevel: 2
  child: Les anciens dieux, enfants du Ciel et de la Terre, vaincus par Zeus.
  text: Dieux de la génération qui précède les Olympiens, nés d'Ouranos et de Gaïa. Ceux qui combattirent Zeus furent enfermés dans le Tartare.
  related: [Ouranos, Gaïa, Zeus, Tartare]
- headword: Prométhée
  originalName: Προμηθεύς
  category: deity
  minLevel: 2
  child: Il vola le feu aux dieux pour le donner aux hommes.
  text: Fils de Japet, qui déroba le feu pour l'offrir aux hommes. Zeus le fit enchaîner à un rocher où un aigle lui rongeait le foie ; Héraclès le délivra.
  related: [Japet, Zeus, Héraclès]
- headword: Épiméthée
  originalName: Ἐπιμηθεύς
  category: deity
  minLevel: 4
  child: Le frère étourdi de Prométhée, qui épousa Pandore.
  text: Frère imprévoyant de Prométhée, qui accepta Pandore pour épouse. Son nom signifie « qui réfléchit après coup ».
  related: [Prométhée, Pandore]
- headword: Atlas
  originalName: Ἄτλας
  category: deity
  minLevel: 2
  child: Le géant qui porte le ciel sur ses épaules.
  text: Fils de Japet, condamné par Zeus à soutenir la voûte du ciel. Héraclès le remplaça le temps qu'il cueille les pommes des Hespérides.
  related: [Japet, Zeus, Héraclès, Hespérides]
- headword: Hélios
  originalName: Ἥλιος
  category: deity
  minLevel: 2
  child: Le dieu Soleil, qui traverse chaque jour le ciel sur son char.
  text: Dieu qui personnifie le Soleil, fils d'Hypérion. Père de Phaéton et de Circé, il était surtout honoré à Rhodes.
  related: [Hypérion, Phaéton, Circé, Rhodes]
  words: [ἥλιος]
- headword: Séléné
  originalName: Σελήνη
  category: deity
  minLevel: 3
  child: La déesse Lune, amoureuse d'un berger endormi.
  text: Déesse qui personnifie la Lune. Sœur d'Hélios et d'Éos, elle aima Endymion.
  related: [Hélios, Éos, Endymion]
  words: [σελήνη]
- headword: Éos
  originalName: Ἠώς
  category: deity
  minLevel: 3
  child: La déesse aux doigts de rose, qui annonce le jour.
  text: Déesse de l'aurore, « aux doigts de rose » chez Homère. Elle enleva Tithon, dont elle eut Memnon.
  related: [Homère, Tithon, Memnon]
- headword: Asclépios
  originalName: Ἀσκληπιός
  category: deity
  minLevel: 3
  child: Le dieu médecin, dont le bâton est entouré d'un serpent.
  text: Dieu de la médecine, fils d'Apollon, honoré à Épidaure. Élève de Chiron, il fut foudroyé pour avoir ressuscité des morts.
  related: [Apollon, Épidaure, Chiron]
- headword: Éole
  originalName: Αἴολος
  category: deity
  minLevel: 2
  child: Le maître des vents, qui les enferma dans un sac pour Ulysse.
  text: Maître des vents, qui les remit à Ulysse enfermés dans une outre. Les marins l'ouvrirent en vue d'Ithaque et déchaînèrent la tempête.
  related: [Ulysse, Ithaque]
- headword: Muses
  originalName: Μοῦσαι
  category: deity
  minLevel: 2
  child: Les neuf sœurs qui donnent des idées aux poètes et aux artistes.
  text: Les neuf déesses qui inspirent les poètes et président aux arts. Filles de Zeus et de Mnémosyne, elles fréquentent l'Hélicon et le Parnasse.
  related: [Zeus, Mnémosyne, Hélicon, Parnasse]
- headword: Moires
  originalName: Μοῖραι
  category: deity
  minLevel: 3
  child: Les trois sœurs qui filent et coupent le fil de chaque vie.
  text: Les trois fileuses du destin, qui fixent à chacun sa part de vie. Clotho, Lachésis et Atropos sont les Parques des Romains.
  related: [Clotho, Lachésis, Atropos]
  words: [μοῖρα]
- headword: Érinyes
  originalName: Ἐρινύες
  category: deity
  minLevel: 3
  child: Les déesses de la vengeance, qui pourchassent les assassins.
  text: Déesses vengeresses qui poursuivent les meurtriers de leur propre famille. Elles traquent Oreste ; apaisées, elles sont appelées les Bienveillantes.
  otherNames: [Euménides]
  related: [Oreste]
- headword: Charites
  originalName: Χάριτες
  category: deity
  minLevel: 4
  child: Les trois gracieuses compagnes d'Aphrodite.
  text: Les trois déesses de la grâce, compagnes d'Aphrodite. Hésiode les nomme Aglaé, Euphrosyne et Thalie.
  related: [Aphrodite, Hésiode]
  words: [χάρις]
- headword: Heures
  originalName: Ὧραι
  category: deity
  minLevel: 4
  child: Les déesses des saisons, qui gardent les portes du ciel.
  text: "Déesses des saisons, gardiennes des portes de l'Olympe. Hésiode en fait trois filles de Thémis : Eunomie, Diké et Eiréné."
  related: [Olympe, Hésiode, Thémis, Diké]
  words: [ὥρα]
- headword: Niké
  originalName: Νίκη
  category: deity
  minLevel: 2
  child: La déesse ailée de la victoire.
  text: Déesse ailée qui personnifie la victoire. Elle accompagne Zeus et Athéna et couronne les vainqueurs.
  related: [Zeus, Athéna]
  words: [νίκη]
- headword: Iris
  originalName: Ἶρις
  category: deity
  minLevel: 2
  child: La messagère des dieux, déesse de l'arc-en-ciel.
  text: Déesse de l'arc-en-ciel et messagère des dieux. Dans l'Iliade, elle porte les ordres de Zeus et d'Héra.
  related: [Iliade, Zeus, Héra]
- headword: Hébé
  originalName: Ἥβη
  category: deity
  minLevel: 4
  child: La déesse de la jeunesse, qui sert à boire aux dieux.
  text: Déesse de la jeunesse, qui verse le nectar aux dieux. Fille de Zeus et d'Héra, elle épouse Héraclès devenu immortel.
  related: [Zeus, Héra, Héraclès]
  words: [ἥβη]
- headword: Hécate
  originalName: Ἑκάτη
  category: deity
  minLevel: 4
  child: La déesse des carrefours et de la magie, qui porte des torches.
  text: Déesse des carrefours, de la magie et des fantômes. On la représente avec trois corps, des torches et des chiens.
- headword: Némésis
  originalName: Νέμεσις
  category: deity
  minLevel: 4
  child: La déesse qui punit les gens trop orgueilleux.
  text: Déesse qui châtie la démesure et le bonheur excessif. Elle avait un temple à Rhamnonte, en Attique.
  related: [hybris, Attique]
- headword: Thémis
  originalName: Θέμις
  category: deity
  minLevel: 4
  child: La déesse des lois divines, conseillère de Zeus.
  text: Déesse de la loi divine et de l'ordre établi, conseillère de Zeus. Elle est la mère des Heures.
  related: [Zeus, Heures]
  words: [θέμις]
- headword: Métis
  originalName: Μῆτις
  category: deity
  minLevel: 4
  child: La déesse de la ruse, que Zeus avala.
  text: Déesse de l'intelligence rusée, première épouse de Zeus. Il l'avala alors qu'elle était enceinte d'Athéna.
  related: [Zeus, Athéna]
  words: [μῆτις]
- headword: Mnémosyne
  originalName: Μνημοσύνη
  category: deity
  minLevel: 4
  child: La déesse de la mémoire.
  text: Déesse de la mémoire, fille d'Ouranos et de Gaïa. Unie neuf nuits à Zeus, elle enfanta les Muses.
  related: [Ouranos, Gaïa, Zeus, Muses]
  words: [μνήμη]
- headword: Léto
  originalName: Λητώ
  category: deity
  minLevel: 3
  child: La mère des jumeaux Apollon et Artémis.
  text: Mère d'Apollon et d'Artémis. Poursuivie par la jalousie d'Héra, elle trouva refuge à Délos pour accoucher.
  related: [Apollon, Artémis, Héra, Délos]
- headword: Maïa
  originalName: Μαῖα
  category: deity
  minLevel: 4
  child: La mère d'Hermès, qui le mit au monde dans une grotte.
  text: Fille d'Atlas et mère d'Hermès. Aînée des Pléiades, elle vivait dans une grotte du mont Cyllène, en Arcadie.
  related: [Atlas, Hermès, Pléiades, Arcadie]
- headword: Thétis
  originalName: Θέτις
  category: deity
  minLevel: 3
  child: La déesse de la mer qui est la mère d'Achille.
  text: Déesse marine, épouse de Pélée et mère d'Achille. Fille de Nérée, elle obtient d'Héphaïstos de nouvelles armes pour son fils.
  related: [Pélée, Achille, Nérée, Héphaïstos]
- headword: Téthys
  originalName: Τηθύς
  category: deity
  minLevel: 5
  child: La très ancienne déesse qui est la mère de tous les fleuves.
  text: Sœur et épouse d'Océan, mère des fleuves. Elle ne doit pas être confondue avec la mère d'Achille, sa petite-fille.
  related: [Océan, Achille]
- headword: Océan
  originalName: Ὠκεανός
  category: deity
  minLevel: 3
  child: Le dieu de l'immense fleuve qui fait le tour de la terre.
  text: Aîné des Titans, fleuve immense qui entoure la terre. De son union avec Téthys naissent les cours d'eau et les sources.
  related: [Titans, Téthys]
- headword: Amphitrite
  originalName: Ἀμφιτρίτη
  category: deity
  minLevel: 3
  child: La reine de la mer, épouse de Poséidon.
  text: Déesse marine, épouse de Poséidon. Fille de Nérée, elle est la mère de Triton.
  related: [Poséidon, Nérée, Triton]
- headword: Triton
  originalName: Τρίτων
  category: deity
  minLevel: 2
  child: Le dieu à queue de poisson qui souffle dans un coquillage.
  text: Dieu marin à queue de poisson, qui souffle dans une conque. Il est le fils de Poséidon et d'Amphitrite.
  related: [Poséidon, Amphitrite]
- headword: Nérée
  originalName: Νηρεύς
  category: deity
  minLevel: 4
  child: Le vieux dieu de la mer, père de cinquante filles.
  text: Dieu marin bienveillant et véridique, père de cinquante filles dont Thétis. Fils de Pontos, il est surnommé le Vieillard de la mer.
  related: [Thétis, Pontos]
- headword: Néréides
  originalName: Νηρηΐδες
  category: deity
  minLevel: 3
  child: Les cinquante sœurs qui vivent au fond de la mer.
  text: Les cinquante nymphes de la mer, filles de Doris et de Nérée. Thétis, Amphitrite et Galatée sont les plus connues.
  related: [Nérée, Thétis, Amphitrite]
- headword: Protée
  originalName: Πρωτεύς
  category: deity
  minLevel: 4
  child: Le vieux gardien des phoques, qui change de forme à volonté.
  text: Dieu marin, gardien des phoques, qui se métamorphose pour ne pas prophétiser. Ménélas parvient à le maîtriser sur l'île de Pharos.
  related: [Ménélas]
- headword: Hypnos
  originalName: Ὕπνος
  category: deity
  minLevel: 3
  child: Le dieu du sommeil, frère jumeau de la Mort.
  text: Dieu qui personnifie le sommeil, jumeau de Thanatos. Dans l'Iliade, il endort Zeus à la demande d'Héra.
  related: [Thanatos, Iliade, Zeus, Héra]
  words: [ὕπνος]
- headword: Thanatos
  originalName: Θάνατος
  category: deity
  minLevel: 3
  child: Le dieu ailé qui est la Mort en personne.
  text: Dieu qui personnifie la mort, fils de Nyx. Sisyphe l'enchaîna et Héraclès lui arracha Alceste.
  related: [Nyx, Sisyphe, Héraclès, Alceste]
  words: [θάνατος]
- headword: Morphée
  originalName: Μορφεύς
  category: deity
  minLevel: 3
  child: "Le dieu des rêves : quand on dort, on est dans ses bras."
  text: Dieu des songes, qui prend forme humaine pour apparaître aux dormeurs. Ce fils du Sommeil est connu par le poète latin Ovide.
  related: [Hypnos]
  words: [μορφή]
- headword: Nyx
  originalName: Νύξ
  category: deity
  minLevel: 4
  child: La déesse de la nuit.
  text: Déesse primordiale de la nuit, née de Chaos. Elle est la mère d'Hypnos, de Thanatos et d'Éris.
  related: [Chaos, Hypnos, Thanatos, Éris]
  words: [νύξ]
- headword: Érèbe
  originalName: Ἔρεβος
  category: deity
  minLevel: 5
  child: Le dieu de l'obscurité qui règne sous la terre.
  text: Personnification des ténèbres souterraines. Né de Chaos, il engendre avec Nyx l'Éther et le Jour.
  related: [Chaos, Nyx]
- headword: Éris
  originalName: Ἔρις
  category: deity
  minLevel: 3
  child: La déesse de la dispute, qui lança une pomme d'or.
  text: Déesse de la discorde. Aux noces de Thétis et de Pélée, elle jeta la pomme qui provoqua le jugement de Pâris.
  related: [Thétis, Pélée, jugement de Pâris]
  words: [ἔρις]
- headword: Tyché
  originalName: Τύχη
  category: deity
  minLevel: 4
  child: La déesse de la chance et du hasard.
  text: Déesse du hasard et de la fortune. Protectrice des villes à l'époque hellénistique, elle porte une couronne de remparts.
  related: [époque hellénistique]
  words: [τύχη]
- headword: Hygie
  originalName: Ὑγίεια
  category: deity
  minLevel: 4
  child: La déesse qui garde les gens en bonne santé.
  text: Déesse qui personnifie la santé. Fille d'Asclépios, elle est représentée abreuvant un serpent dans une coupe.
  related: [Asclépios]
  words: [ὑγίεια]
- headword: Ilithyie
  originalName: Εἰλείθυια
  category: deity
  minLevel: 5
  child: La déesse qui aide les bébés à naître.
  text: Déesse des accouchements, fille de Zeus et d'Héra. Sa mère la retint pour retarder la délivrance de Léto.
  related: [Zeus, Héra, Léto]
- headword: Ploutos
  originalName: Πλοῦτος
  category: deity
  minLevel: 5
  child: Le dieu aveugle de la richesse.
  text: Dieu de la richesse, fils de Déméter. Aristophane le montre aveugle, puis guéri par Asclépios.
  related: [Déméter, Aristophane, Asclépios]
  words: [πλοῦτος]
- headword: Borée
  originalName: Βορέας
  category: deity
  minLevel: 3
  child: Le dieu du vent froid du nord.
  text: Dieu du vent du nord, qui habite la Thrace. Il enleva Orithye, fille du roi Érechthée.
  related: [Érechthée]
- headword: Zéphyr
  originalName: Ζέφυρος
  category: deity
  minLevel: 3
  child: Le dieu du vent d'ouest, qui annonce le printemps.
  text: Dieu du vent d'ouest, fils d'Éos. Souvent violent chez Homère, il devient ensuite la douce brise du printemps.
  related: [Éos, Homère]
- headword: Notos
  originalName: Νότος
  category: deity
  minLevel: 5
  child: Le dieu du vent du sud, qui apporte la pluie.
  text: Dieu du vent du sud, chaud et humide. Fils d'Éos, il est le frère de Borée et de Zéphyr.
  related: [Éos, Borée, Zéphyr]
  words: [νότος]
- headword: Calliope
  originalName: Καλλιόπη
  category: deity
  minLevel: 4
  child: La Muse des longs poèmes qui chantent les héros.
  text: Muse de la poésie épique et de l'éloquence. Son nom signifie « à la belle voix » ; elle est la mère d'Orphée.
  related: [Muses, Orphée]
- headword: Clio
  originalName: Κλειώ
  category: deity
  minLevel: 3
  child: La Muse de l'histoire.
  text: Muse de l'histoire, représentée avec un rouleau. Son nom vient du verbe qui signifie « célébrer ».
  related: [Muses]
  words: [κλέος]
- headword: Érato
  originalName: Ἐρατώ
  category: deity
  minLevel: 4
  child: La Muse des poèmes d'amour.
  text: Muse de la poésie lyrique et amoureuse. On la représente avec une lyre.
  related: [Muses, lyre]
- headword: Euterpe
  originalName: Εὐτέρπη
  category: deity
  minLevel: 4
  child: La Muse de la musique, qui joue de la flûte.
  text: Muse de la musique, qui a pour attribut l'aulos. Son nom signifie « la charmante ».
  related: [Muses, aulos]
  words: [τέρπω]
- headword: Melpomène
  originalName: Μελπομένη
  category: deity
  minLevel: 4
  child: La Muse des pièces de théâtre tristes.
  text: Muse de la tragédie. Son nom vient d'un verbe qui signifie « chanter ».
  related: [Muses, tragédie, théâtre]
- headword: Polymnie
  originalName: Πολύμνια
  category: deity
  minLevel: 4
  child: La Muse des chants en l'honneur des dieux.
  text: Muse des hymnes sacrés et de la pantomime. On la représente pensive, drapée dans son manteau.
  related: [Muses]
- headword: Terpsichore
  originalName: Τερψιχόρη
  category: deity
  minLevel: 4
  child: La Muse de la danse.
  text: Muse de la danse. Son nom signifie « qui se plaît aux chœurs ».
  related: [Muses]
  words: [χορός]
- headword: Thalie
  originalName: Θάλεια
  category: deity
  minLevel: 4
  child: La Muse des pièces de théâtre qui font rire.
  text: Muse de la comédie, qui tient un masque rieur. L'une des Charites porte en français le même nom.
  related: [Muses, comédie, Charites, théâtre]
- headword: Uranie
  originalName: Οὐρανία
  category: deity
  minLevel: 4
  child: La Muse qui étudie les étoiles.
  text: Muse de l'astronomie, représentée avec un globe. Son nom signifie « la céleste ».
  related: [Muses]
  words: [οὐρανός]
- headword: Calypso
  originalName: Καλυψώ
  category: deity
  minLevel: 2
  child: La nymphe qui garda Ulysse sept ans sur son île.
  text: Nymphe de l'île d'Ogygie, qui retint Ulysse sept ans. Elle lui offrit en vain l'immortalité et le laissa partir sur l'ordre de Zeus.
  related: [Ulysse, Zeus, nymphe]
  words: [καλύπτω]
- headword: Circé
  originalName: Κίρκη
  category: deity
  minLevel: 2
  child: La magicienne qui changea les compagnons d'Ulysse en cochons.
  text: Magicienne, fille d'Hélios, qui changea en porcs les compagnons d'Ulysse. Le héros lui résista grâce à une plante donnée par Hermès.
  related: [Hélios, Ulysse, Hermès]
- headword: Hespérides
  originalName: Ἑσπερίδες
  category: deity
  minLevel: 3
  child: Les nymphes qui gardent le jardin aux pommes d'or.
  text: Nymphes du couchant, gardiennes du jardin aux pommes d'or. Héraclès dut en rapporter les fruits, surveillés par Ladon.
  related: [Héraclès, Ladon]
  words: [ἑσπέρα]
- headword: Pléiades
  originalName: Πλειάδες
  category: deity
  minLevel: 4
  child: Les sept sœurs changées en étoiles.
  text: Les sept filles d'Atlas, poursuivies par Orion et changées en étoiles. Leur lever annonçait la moisson, leur coucher les labours.
  related: [Atlas, Orion]
- headword: Hypérion
  originalName: Ὑπερίων
  category: deity
  minLevel: 5
  child: Le Titan père du Soleil, de la Lune et de l'Aurore.
  text: Titan, père d'Hélios, de Séléné et d'Éos. Chez Homère, son nom désigne aussi le Soleil lui-même.
  related: [Hélios, Séléné, Éos, Homère]
- headword: Japet
  originalName: Ἰαπετός
  category: deity
  minLevel: 5
  child: Le Titan père de Prométhée et d'Atlas.
  text: Titan, père d'Atlas, de Prométhée et d'Épiméthée. Il fut relégué dans le Tartare avec Cronos.
  related: [Atlas, Prométhée, Épiméthée, Tartare, Cronos]
- headword: Diké
  originalName: Δίκη
  category: deity
  minLevel: 5
  child: La déesse qui dénonce à Zeus les juges malhonnêtes.
  text: Déesse de la justice humaine, fille de Zeus et de Thémis. Chez Hésiode, elle dénonce à son père les sentences injustes.
  related: [Zeus, Thémis, Hésiode]
  words: [δίκη]
- headword: Ananké
  originalName: Ἀνάγκη
  category: deity
  minLevel: 5
  child: La déesse de la nécessité, à qui même les dieux obéissent.
  text: Personnification de la nécessité, à laquelle les dieux eux-mêmes cèdent. Chez Platon, le fuseau du monde tourne sur ses genoux.
  related: [Platon]
  words: [ἀνάγκη]
- headword: Phobos
  originalName: Φόβος
  category: deity
  minLevel: 4
  child: Le dieu de la peur, qui fait fuir les guerriers.
  text: Dieu de la peur qui met les guerriers en fuite. Fils d'Arès, il l'accompagne au combat avec son frère Deimos.
  related: [Arès]
  words: [φόβος]
- headword: Harmonie
  originalName: Ἁρμονία
  category: deity
  minLevel: 5
  child: La fille d'Arès et d'Aphrodite, qui reçut un collier porte-malheur.
  text: Fille d'Arès et d'Aphrodite, épouse de Cadmos. Le collier reçu à ses noces fit le malheur de ses possesseurs.
  related: [Arès, Aphrodite, Cadmos]
  words: [ἁρμονία]
- headword: Achéloos
  originalName: Ἀχελῷος
  category: deity
  minLevel: 5
  child: Le dieu-fleuve à qui Héraclès cassa une corne.
  text: Dieu-fleuve d'Étolie, qui disputa Déjanire à Héraclès. Changé en taureau, il perdit une corne dans la lutte.
  related: [Étolie, Déjanire, Héraclès]
- headword: Charon
  originalName: Χάρων
  category: deity
  minLevel: 2
  child: Le vieux passeur qui transporte les morts dans sa barque.
  text: Passeur des Enfers, qui fait traverser l'Achéron aux morts. On plaçait une obole dans la bouche du défunt pour le payer.
  related: [Enfers, Achéron, obole]
- headword: Atropos
  originalName: Ἄτροπος
  category: deity
  minLevel: 5
  child: Celle des trois sœurs du destin qui coupe le fil de la vie.
  text: Celle des Moires qui tranche le fil de la vie. Son nom signifie « l'inflexible ».
  related: [Moires]
- headword: Clotho
  originalName: Κλωθώ
  category: deity
  minLevel: 5
  child: Celle des trois sœurs du destin qui fabrique le fil de la vie.
  text: Celle des Moires qui tient la quenouille. Son nom signifie « la fileuse ».
  related: [Moires]
- headword: Lachésis
  originalName: Λάχεσις
  category: deity
  minLevel: 5
  child: Celle des trois sœurs du destin qui mesure le fil de la vie.
  text: Celle des Moires qui mesure le fil et attribue à chacun son lot. Son nom vient du verbe « obtenir par le sort ».
  related: [Moires]
  words: [λαγχάνω]
- headword: Até
  originalName: Ἄτη
  category: deity
  minLevel: 6
  child: La déesse qui trouble l'esprit et fait commettre des folies.
  text: Déesse de l'égarement, qui pousse à la faute et à la ruine. Zeus, trompé par elle, la précipita de l'Olympe.
  related: [Zeus, Olympe]
  words: [ἄτη]
- headword: Panacée
  originalName: Πανάκεια
  category: deity
  minLevel: 4
  child: La déesse qui a un remède pour toutes les maladies.
  text: Déesse du remède universel, fille d'Asclépios. Elle est invoquée au début du serment d'Hippocrate.
  related: [Asclépios, serment d'Hippocrate]
- headword: Euros
  originalName: Εὖρος
  category: deity
  minLevel: 5
  child: Le dieu du vent d'est.
  text: Dieu du vent d'est ou du sud-est. Homère le nomme avec Borée, Notos et Zéphyr.
  related: [Homère, Borée, Notos, Zéphyr]
- headword: Océanides
  originalName: Ὠκεανίδες
  category: deity
  minLevel: 5
  child: Les trois mille nymphes des eaux, sœurs des fleuves.
  text: Les trois mille nymphes des eaux, filles de Téthys. Elles forment le chœur du Prométhée enchaîné.
  related: [Océan, Téthys, chœur, Prométhée enchaîné]
- headword: Dioné
  originalName: Διώνη
  category: deity
  minLevel: 6
  child: La mère d'Aphrodite, d'après Homère.
  text: Déesse associée à Zeus à Dodone, mère d'Aphrodite dans l'Iliade. Elle y console sa fille blessée par Diomède.
  related: [Zeus, Dodone, Aphrodite, Iliade, Diomède]
- headword: Pontos
  originalName: Πόντος
  category: deity
  minLevel: 5
  child: Le tout premier dieu de la mer, né de la Terre.
  text: Dieu primordial qui personnifie le flot marin. Né de Gaïa seule, il est le père de Nérée et de Phorcys.
  related: [Gaïa, Nérée, Phorcys]
  words: [πόντος]
- headword: Phorcys
  originalName: Φόρκυς
  category: deity
  minLevel: 6
  child: Le vieux dieu de la mer qui est le père de Méduse.
  text: Dieu marin, père des Grées et des Gorgones. Fils de Pontos, il a pour épouse sa sœur Céto.
  related: [Grées, Gorgones, Pontos, Méduse]
- headword: Glaucos
  originalName: Γλαῦκος
  category: deity
  minLevel: 5
  child: Le pêcheur devenu dieu après avoir mangé une herbe magique.
  text: Pêcheur de Béotie changé en dieu marin par une herbe magique. Doué de prophétie, il aima en vain Scylla.
  related: [Béotie, Scylla]
- headword: Peitho
  originalName: Πειθώ
  category: deity
  minLevel: 6
  child: La déesse qui aide à convaincre.
  text: Déesse de la persuasion. Compagne d'Aphrodite, elle préside à la séduction comme à l'éloquence.
  related: [Aphrodite]
  words: [πείθω]
- headword: Momos
  originalName: Μῶμος
  category: deity
  minLevel: 6
  child: Le dieu moqueur, qui critique tout.
  text: Dieu du blâme et de la raillerie, fils de Nyx. Chez Ésope et Lucien, il critique jusqu'aux œuvres des dieux.
  related: [Nyx, Ésope, Lucien]
- headword: Kairos
  originalName: Καιρός
  category: deity
  minLevel: 5
  child: Le dieu du bon moment, qu'il faut attraper par les cheveux.
  text: Dieu de l'occasion favorable. Lysippe le sculpta ailé, avec une mèche sur le front et l'arrière du crâne chauve.
  related: [Lysippe]
  words: [καιρός]
- headword: Hyménée
  originalName: Ὑμέναιος
  category: deity
  minLevel: 5
  child: Le jeune dieu qui conduit les mariés avec sa torche.
  text: Dieu qui conduit le cortège nuptial, une torche à la main. Il personnifie le chant des noces.
- headword: Astrée
  originalName: Ἀστραία
  category: deity
  minLevel: 6
  child: La déesse qui quitta les hommes devenus méchants pour vivre parmi les étoiles.
  text: Vierge divine qui vécut parmi les hommes de l'âge d'or, puis fuit leurs crimes. Identifiée à Diké, elle devint une constellation.
  related: [Diké]
- headword: Zagreus
  originalName: Ζαγρεύς
  category: deity
  minLevel: 6
  child: L'enfant dieu tué par les Titans, puis né une seconde fois.
  text: Fils de Zeus et de Perséphone, démembré enfant par les Titans. Les récits liés à l'orphisme voient en lui un premier Dionysos.
  related: [Zeus, Perséphone, Titans, orphisme, Dionysos]
