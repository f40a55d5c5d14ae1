- headword: Orphée
  originalName: Ὀρφεύς
  category: hero
  minLevel: 2
  child: Le musicien dont le chant charmait les bêtes, les arbres et les rochers.
  text: Poète de Thrace dont le chant charmait bêtes et rochers. Descendu aux Enfers chercher Eurydice, il la perdit en se retournant vers elle.
  related: [lyre, orphisme, Enfers, Eurydice]
- headword: Eurydice
  originalName: Εὐρυδίκη
  category: hero
  minLevel: 2
  child: La femme qu'Orphée alla chercher au pays des morts.
  text: Épouse d'Orphée, morte d'une morsure de serpent. Elle le suivait hors des Enfers quand un regard interdit la lui reprit.
  related: [Orphée, Enfers]
- headword: Tirésias
  originalName: Τειρεσίας
  category: hero
  minLevel: 3
  child: Le vieux devin aveugle de Thèbes.
  text: Devin aveugle de Thèbes, qui révèle à Œdipe ses crimes. Ulysse va consulter son ombre au pays des morts.
  related: [Thèbes, Œdipe, Ulysse]
  words: [μάντις]
- headword: Ariane
  originalName: Ἀριάδνη
  category: hero
  minLevel: 1
  child: La princesse qui donna à Thésée un fil pour sortir du Labyrinthe.
  text: Fille de Minos, dont le fil permit à Thésée de sortir du Labyrinthe. Abandonnée à Naxos, elle épousa Dionysos.
  related: [Minos, Thésée, Labyrinthe, Naxos, Dionysos]
- headword: Phèdre
  originalName: Φαίδρα
  category: hero
  minLevel: 4
  child: La sœur d'Ariane, qui devint la femme de Thésée.
  text: Épouse de Thésée, éprise de son beau-fils Hippolyte. Repoussée, elle l'accuse faussement et se tue ; Euripide et Racine l'ont mise en scène.
  related: [Thésée, Hippolyte, Euripide, Ariane]
- headword: Hippolyte
  originalName: Ἱππόλυτος
  category: hero
  minLevel: 4
  child: Le fils de Thésée, qui n'aimait que la chasse.
  text: Fils de Thésée, chasseur voué à Artémis et calomnié par Phèdre. Maudit par son père, il meurt traîné par ses chevaux.
  related: [Thésée, Artémis, Phèdre]
- headword: Égée
  originalName: Αἰγεύς
  category: hero
  minLevel: 2
  child: Le roi qui se jeta dans la mer en voyant une voile noire.
  text: Roi d'Athènes, père de Thésée. Croyant son fils mort à la vue d'une voile noire, il se jeta dans la mer qui porte son nom.
  related: [mer Égée, Athènes, Thésée]
- headword: Minos
  originalName: Μίνως
  category: hero
  minLevel: 2
  child: Le roi de Crète qui fit construire le Labyrinthe.
  text: Roi de Crète, qui fit enfermer le monstre né de son épouse dans le Labyrinthe. Fils de Zeus et d'Europe, il devint juge aux Enfers.
  related: [Minotaure, Europe, Crète, Labyrinthe, Zeus]
- headword: Pasiphaé
  originalName: Πασιφάη
  category: hero
  minLevel: 4
  child: La reine de Crète, mère du Minotaure.
  text: Épouse de Minos et mère du Minotaure. Fille d'Hélios, elle eut aussi pour enfants Ariane et Phèdre.
  related: [Minos, Minotaure, Hélios, Ariane, Phèdre]
- headword: Dédale
  originalName: Δαίδαλος
  category: hero
  minLevel: 2
  child: L'inventeur qui dessina le Labyrinthe et fabriqua des ailes pour s'enfuir.
  text: Artisan athénien, architecte du Labyrinthe. Retenu par Minos, il s'évada avec son fils Icare grâce à des ailes de plumes et de cire.
  related: [Labyrinthe, Minos, Icare]
- headword: Icare
  originalName: Ἴκαρος
  category: hero
  minLevel: 1
  child: Le garçon qui vola trop près du soleil.
  text: Fils de Dédale, qui vola trop près du soleil. La cire de ses ailes fondit et il tomba dans la mer.
  related: [Dédale]
- headword: Europe
  originalName: Εὐρώπη
  category: hero
  minLevel: 2
  child: La princesse emportée sur la mer par Zeus changé en taureau.
  text: Princesse phénicienne enlevée par Zeus changé en taureau. Emportée en Crète, elle y donna le jour à Minos et à Rhadamanthe.
  related: [Cadmos, Zeus, Crète, Minos, Rhadamanthe]
- headword: Cadmos
  originalName: Κάδμος
  category: hero
  minLevel: 3
  child: Le héros qui sema des dents de dragon et fonda Thèbes.
  text: Prince phénicien, fondateur de Thèbes, où il sema les dents d'un dragon. Ce frère d'Europe passait pour avoir apporté l'alphabet aux Grecs.
  related: [Europe, Harmonie, Thèbes]
- headword: Laïos
  originalName: Λάϊος
  category: hero
  minLevel: 3
  child: Le roi de Thèbes qui était le père d'Œdipe.
  text: Roi de Thèbes et père d'Œdipe, qu'il fit abandonner par crainte d'un oracle. Son fils le tua à un carrefour sans le connaître.
  related: [Jocaste, Thèbes, Œdipe, oracle]
- headword: Jocaste
  originalName: Ἰοκάστη
  category: hero
  minLevel: 3
  child: La reine de Thèbes qui était la mère d'Œdipe.
  text: Reine de Thèbes, veuve de Laïos, qui épousa sans le savoir son fils Œdipe. Chez Sophocle, elle se donne la mort en découvrant la vérité.
  related: [Thèbes, Laïos, Œdipe, Sophocle]
- headword: Créon
  originalName: Κρέων
  category: hero
  minLevel: 3
  child: Le roi qui interdit à Antigone d'enterrer son frère.
  text: Frère de Jocaste, qui, devenu roi de Thèbes, interdit d'ensevelir Polynice. En condamnant Antigone, il cause la mort de son fils Hémon et de sa femme.
  related: [Jocaste, Thèbes, Polynice, Antigone, Hémon]
- headword: Ismène
  originalName: Ἰσμήνη
  category: hero
  minLevel: 4
  child: La sœur d'Antigone, qui n'ose pas désobéir au roi.
  text: Sœur d'Antigone, qui n'ose pas braver l'interdit de Créon. Elle demande ensuite, en vain, à partager son châtiment.
  related: [Antigone, Créon]
- headword: Étéocle
  originalName: Ἐτεοκλῆς
  category: hero
  minLevel: 4
  child: Le fils d'Œdipe qui refusa de laisser le trône à son frère.
  text: Fils d'Œdipe, qui garda le trône de Thèbes et défendit la ville contre son frère. Polynice et lui s'entretuèrent.
  related: [Les Sept contre Thèbes, Œdipe, Thèbes, Polynice]
- headword: Polynice
  originalName: Πολυνείκης
  category: hero
  minLevel: 4
  child: Le frère qu'Antigone voulut enterrer malgré l'interdiction.
  text: Fils d'Œdipe, qui attaqua Thèbes avec une armée d'Argos pour en reprendre le trône. Tué par Étéocle, il fut privé de sépulture par Créon.
  related: [Antigone, Œdipe, Thèbes, Argos, Étéocle]
- headword: Hémon
  originalName: Αἵμων
  category: hero
  minLevel: 4
  child: Le fiancé d'Antigone.
  text: Fils de Créon et fiancé d'Antigone. N'ayant pu fléchir son père, il se tue près du corps de la jeune fille.
  related: [Créon, Antigone]
- headword: Andromède
  originalName: Ἀνδρομέδα
  category: hero
  minLevel: 2
  child: La princesse attachée à un rocher, que Persée sauva d'un monstre.
  text: Princesse d'Éthiopie, enchaînée à un rocher et livrée à un monstre marin. Persée délivra cette fille de Cassiopée et l'épousa.
  related: [Persée, Cassiopée]
- headword: Danaé
  originalName: Δανάη
  category: hero
  minLevel: 3
  child: La mère de Persée, que Zeus visita sous la forme d'une pluie d'or.
  text: Mère de Persée, que Zeus visita sous la forme d'une pluie d'or. Son père Acrisios la jeta à la mer avec l'enfant, dans un coffre.
  related: [Persée, Zeus, Acrisios]
- headword: Cassiopée
  originalName: Κασσιέπεια
  category: hero
  minLevel: 3
  child: La reine vaniteuse devenue une constellation en forme de W.
  text: Reine d'Éthiopie, qui se vanta d'être plus belle que les Néréides. Poséidon envoya un monstre, auquel il fallut livrer sa fille Andromède.
  related: [Néréides, Poséidon, Andromède]
- headword: Bellérophon
  originalName: Βελλεροφόντης
  category: hero
  minLevel: 3
  child: Le héros qui monta Pégase pour combattre la Chimère.
  text: Héros de Corinthe, qui dompta Pégase et tua la Chimère. Il fut précipité à terre pour avoir voulu monter jusqu'à l'Olympe.
  related: [Corinthe, Pégase, Chimère, Olympe]
- headword: Atalante
  originalName: Ἀταλάντη
  category: hero
  minLevel: 3
  child: La championne de course qui s'arrêta pour ramasser des pommes d'or.
  text: Chasseresse qui ne voulait épouser que son vainqueur à la course. Hippomène la retarda en laissant tomber trois pommes d'or.
  related: [sanglier de Calydon]
- headword: Méléagre
  originalName: Μελέαγρος
  category: hero
  minLevel: 4
  child: Le héros qui devait mourir quand un morceau de bois aurait brûlé.
  text: Vainqueur du sanglier de Calydon, dont la vie était liée à un tison. Quand il eut tué ses oncles, sa mère jeta ce bois au feu.
  related: [Atalante, sanglier de Calydon]
- headword: Alcmène
  originalName: Ἀλκμήνη
  category: hero
  minLevel: 3
  child: La mère d'Héraclès.
  text: Mère d'Héraclès, que Zeus trompa en prenant les traits de son mari. D'Amphitryon, elle eut en même temps Iphiclès.
  related: [Héraclès, Zeus, Amphitryon]
- headword: Amphitryon
  originalName: Ἀμφιτρύων
  category: hero
  minLevel: 4
  child: Le mari d'Alcmène, dont Zeus prit l'apparence.
  text: Époux d'Alcmène, dont Zeus prit l'apparence pour engendrer Héraclès. Depuis Molière, son nom désigne l'hôte chez qui l'on dîne.
  related: [Alcmène, Zeus, Héraclès]
- headword: Déjanire
  originalName: Δηϊάνειρα
  category: hero
  minLevel: 4
  child: La femme d'Héraclès, qui lui offrit sans le savoir une tunique empoisonnée.
  text: Épouse d'Héraclès, qui lui envoya une tunique enduite du sang de Nessos. Croyant regagner son amour, elle causa sa mort.
  related: [Les Trachiniennes, Héraclès, Nessos]
- headword: Eurysthée
  originalName: Εὐρυσθεύς
  category: hero
  minLevel: 3
  child: Le roi peureux qui ordonna les douze travaux.
  text: Roi de Mycènes et de Tirynthe, qui imposa les douze travaux à Héraclès. Héra avait hâté sa naissance pour lui assurer le trône.
  related: [Mycènes, Tirynthe, douze travaux, Héraclès, Héra]
- headword: Iolaos
  originalName: Ἰόλαος
  category: hero
  minLevel: 4
  child: Le neveu d'Héraclès, qui l'aida à combattre l'hydre.
  text: Neveu et cocher d'Héraclès. Il brûla les cous de l'hydre de Lerne pour empêcher ses têtes de repousser.
  related: [Héraclès, hydre de Lerne]
- headword: Omphale
  originalName: Ὀμφάλη
  category: hero
  minLevel: 4
  child: La reine qui fit filer la laine à Héraclès.
  text: Reine de Lydie, dont Héraclès fut l'esclave. Elle portait, dit-on, la peau de lion tandis qu'il filait la laine.
  related: [Lydie, Héraclès]
- headword: Augias
  originalName: Αὐγείας
  category: hero
  minLevel: 2
  child: Le roi dont Héraclès nettoya les étables très sales.
  text: Roi d'Élide, dont Héraclès nettoya les étables en un jour. Le héros détourna pour cela l'Alphée et le Pénée, mais ne reçut pas son salaire.
  related: [douze travaux, Élide, Héraclès, Alphée]
- headword: Pandore
  originalName: Πανδώρα
  category: hero
  minLevel: 2
  child: La première femme, qui ouvrit la jarre contenant tous les malheurs.
  text: Première femme, qui ouvrit la jarre d'où s'échappèrent tous les maux. Seule l'espérance resta au fond. Zeus l'avait fait modeler pour punir les hommes après le vol de Prométhée.
  related: [Épiméthée, Zeus, Prométhée]
- headword: Deucalion
  originalName: Δευκαλίων
  category: hero
  minLevel: 3
  child: Le fils de Prométhée, qui échappa au déluge dans un coffre.
  text: Fils de Prométhée, qui survécut dans un coffre au déluge envoyé par Zeus. Avec Pyrrha, il repeupla la terre en jetant des pierres derrière lui.
  related: [Prométhée, Zeus, Pyrrha]
- headword: Pyrrha
  originalName: Πύρρα
  category: hero
  minLevel: 4
  child: Après le déluge, les pierres qu'elle lançait se changeaient en femmes.
  text: Fille de Pandore et épouse de Deucalion, avec qui elle survécut au déluge. Les pierres qu'elle jeta derrière elle devinrent des femmes.
  related: [Pandore, Deucalion]
- headword: Sisyphe
  originalName: Σίσυφος
  category: hero
  minLevel: 2
  child: Il doit pousser sans fin un rocher qui retombe toujours.
  text: Roi de Corinthe, condamné à rouler sans fin un rocher vers un sommet. Ce maître en ruses avait enchaîné Thanatos et s'était échappé des Enfers.
  related: [Corinthe, Thanatos, Enfers]
- headword: Ixion
  originalName: Ἰξίων
  category: hero
  minLevel: 4
  child: Le roi attaché à une roue qui tourne pour toujours.
  text: Roi des Lapithes, attaché pour l'éternité à une roue pour avoir convoité Héra. De son union avec une nuée descendent les centaures.
  related: [centaure, Lapithes, Héra]
- headword: Danaïdes
  originalName: Δαναΐδες
  category: hero
  minLevel: 3
  child: Les sœurs condamnées à remplir sans fin un tonneau percé.
  text: Sœurs condamnées, aux Enfers, à remplir sans fin une jarre percée. Elles étaient cinquante, et toutes sauf Hypermnestre avaient tué leur mari la nuit des noces.
  related: [Enfers]
- headword: Niobé
  originalName: Νιόβη
  category: hero
  minLevel: 4
  child: La mère trop fière de ses enfants, changée en rocher qui pleure.
  text: Fille de Tantale, qui se vanta d'avoir plus d'enfants que Léto. Apollon et Artémis les tuèrent, et elle devint un rocher ruisselant de larmes.
  related: [Tantale, Léto, Apollon, Artémis]
- headword: Narcisse
  originalName: Νάρκισσος
  category: hero
  minLevel: 2
  child: Le jeune homme tombé amoureux de son reflet dans l'eau.
  text: Jeune homme qui s'éprit de son propre reflet dans une source. Il avait dédaigné Écho ; il dépérit et laissa son nom à une fleur.
  related: [Écho]
- headword: Écho
  originalName: Ἠχώ
  category: hero
  minLevel: 2
  child: La nymphe qui ne peut que répéter les derniers mots des autres.
  text: Nymphe condamnée par Héra à répéter les derniers mots entendus. Repoussée par Narcisse, elle dépérit, selon Ovide, jusqu'à n'être plus qu'une voix.
  related: [Héra, Narcisse, nymphe]
- headword: Daphné
  originalName: Δάφνη
  category: hero
  minLevel: 2
  child: La nymphe changée en laurier pour échapper à Apollon.
  text: Nymphe changée en laurier pour échapper à Apollon. Le dieu fit de cet arbre son emblème.
  related: [Apollon, nymphe]
  words: [δάφνη]
- headword: Arachné
  originalName: Ἀράχνη
  category: hero
  minLevel: 2
  child: La jeune fille qui tissait si bien qu'Athéna la changea en araignée.
  text: Tisserande de Lydie, qui osa défier Athéna dans son art. Selon Ovide, la déesse déchira son ouvrage et la changea en araignée.
  related: [Lydie, Athéna]
- headword: Midas
  originalName: Μίδας
  category: hero
  minLevel: 2
  child: Le roi qui changeait en or tout ce qu'il touchait.
  text: Roi de Phrygie, qui obtint de Dionysos de changer en or tout ce qu'il touchait. Il se délivra de ce don dans le Pactole ; Apollon lui donna plus tard des oreilles d'âne.
  related: [Phrygie, Dionysos, Pactole, Apollon]
- headword: Phaéton
  originalName: Φαέθων
  category: hero
  minLevel: 3
  child: Le garçon qui voulut conduire le char du Soleil.
  text: Fils d'Hélios, qui faillit embraser la terre en conduisant le char de son père. Foudroyé par Zeus, il tomba dans l'Éridan.
  otherNames: [Phaéthon]
  related: [Hélios, Zeus]
- headword: Adonis
  originalName: Ἄδωνις
  category: hero
  minLevel: 3
  child: Le beau chasseur aimé d'Aphrodite, tué par un sanglier.
  text: Beau jeune homme aimé d'Aphrodite, tué par un sanglier. De son sang naquit l'anémone.
  related: [Aphrodite]
- headword: Actéon
  originalName: Ἀκταίων
  category: hero
  minLevel: 3
  child: Le chasseur qu'Artémis changea en cerf.
  text: Chasseur changé en cerf pour avoir surpris Artémis au bain. Ses propres chiens le dévorèrent sur le Cithéron.
  related: [Artémis, Cithéron]
- headword: Orion
  originalName: Ὠρίων
  category: hero
  minLevel: 3
  child: Le chasseur géant, piqué par un scorpion et devenu une constellation.
  text: Chasseur géant changé en constellation. Selon les récits, il fut tué par les flèches d'Artémis ou par un scorpion.
  related: [Pléiades, Artémis]
- headword: Io
  originalName: Ἰώ
  category: hero
  minLevel: 3
  child: La jeune fille changée en vache et poursuivie par un taon.
  text: Prêtresse d'Argos aimée de Zeus et changée en génisse. Harcelée par un taon envoyé par Héra, elle s'enfuit jusqu'en Égypte.
  related: [Argos aux cent yeux, Bosphore, Argos, Zeus, Héra]
- headword: Sémélé
  originalName: Σεμέλη
  category: hero
  minLevel: 4
  child: La mère de Dionysos, qui voulut voir Zeus dans tout son éclat.
  text: Mère de Dionysos, foudroyée pour avoir voulu voir Zeus dans sa gloire. Le dieu sauva l'enfant de cette fille de Cadmos en le cousant dans sa cuisse.
  related: [Dionysos, Zeus, Cadmos]
- headword: Penthée
  originalName: Πενθεύς
  category: hero
  minLevel: 5
  child: Le roi de Thèbes qui refusa d'honorer Dionysos.
  text: Roi de Thèbes, qui s'opposa au culte de Dionysos. Il fut mis en pièces par sa mère Agavé et ses compagnes en délire.
  related: [Les Bacchantes, Thèbes, Dionysos, Agavé]
- headword: Callisto
  originalName: Καλλιστώ
  category: hero
  minLevel: 3
  child: La compagne d'Artémis qui devint la Grande Ourse.
  text: Compagne d'Artémis, aimée de Zeus et changée en ourse. Mère d'Arcas, elle fut placée parmi les constellations.
  related: [Arcadie, Artémis, Zeus]
- headword: Endymion
  originalName: Ἐνδυμίων
  category: hero
  minLevel: 4
  child: Le berger endormi pour toujours, que la Lune vient admirer.
  text: Berger aimé de Séléné, plongé dans un sommeil éternel. Il y conserve à jamais sa jeunesse.
  related: [Séléné]
- headword: Hyacinthe
  originalName: Ὑάκινθος
  category: hero
  minLevel: 4
  child: L'ami d'Apollon, frappé par un disque et changé en fleur.
  text: Jeune prince de Laconie, qu'Apollon aimait et tua par accident en lançant le disque. De son sang naquit une fleur.
  related: [Laconie, Apollon]
- headword: Pygmalion
  originalName: Πυγμαλίων
  category: hero
  minLevel: 3
  child: Le sculpteur tombé amoureux de sa statue.
  text: Sculpteur de Chypre, épris de la statue d'ivoire qu'il avait faite. Selon Ovide, la déesse de l'amour lui donna la vie.
  related: [Aphrodite, Chypre]
- headword: Psyché
  originalName: Ψυχή
  category: hero
  minLevel: 3
  child: La princesse qui n'avait pas le droit de voir le visage de son mari.
  text: Princesse aimée d'Éros, qui le perdit pour l'avoir regardé à la lueur d'une lampe. Dans le récit d'Apulée, elle le retrouve après de dures épreuves. Son nom signifie « âme ».
  related: [Éros]
  words: [ψυχή]
- headword: Alceste
  originalName: Ἄλκηστις
  category: hero
  minLevel: 4
  child: La reine qui accepta de mourir à la place de son mari.
  text: Épouse d'Admète, qui accepta de mourir à sa place. Chez Euripide, Héraclès l'arrache à Thanatos.
  related: [Admète, Euripide, Héraclès, Thanatos]
- headword: Admète
  originalName: Ἄδμητος
  category: hero
  minLevel: 5
  child: Le roi dont Apollon garda les troupeaux, en Thessalie.
  text: "Roi de Phères, en Thessalie, dont Apollon garda les troupeaux. Le dieu lui obtint d'échapper à la mort si quelqu'un le remplaçait : ce fut Alceste."
  related: [Thessalie, Apollon, Alceste]
- headword: Procuste
  originalName: Προκρούστης
  category: hero
  minLevel: 4
  child: Le brigand qui voulait mettre tous les voyageurs à la taille de son lit.
  text: Brigand qui étirait ou amputait les voyageurs pour les ajuster à son lit. Thésée lui infligea le même supplice.
  otherNames: [Procruste]
  related: [Thésée]
- headword: Pirithoos
  originalName: Πειρίθοος
  category: hero
  minLevel: 5
  child: Le grand ami de Thésée, resté prisonnier au pays des morts.
  text: Roi des Lapithes et ami de Thésée, dont les noces furent troublées par les centaures. Descendu aux Enfers pour enlever Perséphone, il y resta prisonnier.
  related: [Lapithes, Thésée, Enfers, Perséphone]
- headword: Cécrops
  originalName: Κέκροψ
  category: hero
  minLevel: 4
  child: Le tout premier roi d'Athènes, moitié homme, moitié serpent.
  text: Premier roi légendaire d'Athènes, né du sol, au corps terminé en serpent. Sous son règne, Athéna et Poséidon se disputèrent l'Attique.
  related: [Athènes, Athéna, Poséidon, Attique]
- headword: Érechthée
  originalName: Ἐρεχθεύς
  category: hero
  minLevel: 5
  child: Le roi d'Athènes qui gagna la guerre contre Éleusis.
  text: Roi légendaire d'Athènes, qui sacrifia une de ses filles pour vaincre Éleusis. Frappé par Poséidon, il reçut un culte sur l'Acropole.
  related: [Érechthéion, Athènes, Éleusis, Poséidon, Acropole]
- headword: Triptolème
  originalName: Τριπτόλεμος
  category: hero
  minLevel: 5
  child: Le prince que Déméter envoya apprendre aux hommes à cultiver le blé.
  text: Prince d'Éleusis, chargé par Déméter de répandre la culture du blé. Il parcourut la terre sur un char ailé.
  related: [Éleusis, Déméter]
- headword: Rhadamanthe
  originalName: Ῥαδάμανθυς
  category: hero
  minLevel: 4
  child: Le frère de Minos, si juste qu'il devint juge des morts.
  text: Frère de Minos, devenu juge des morts en raison de son équité. Homère le place aux champs Élysées.
  related: [Éaque, Minos, Homère, champs Élysées]
- headword: Éaque
  originalName: Αἰακός
  category: hero
  minLevel: 5
  child: Le grand-père d'Achille, devenu juge des morts.
  text: Roi d'Égine, père de Pélée et de Télamon. Sa piété lui valut de juger les morts avec Minos et Rhadamanthe.
  related: [Égine, Pélée, Télamon, Minos, Rhadamanthe]
- headword: Lycaon
  originalName: Λυκάων
  category: hero
  minLevel: 3
  child: Le roi cruel que Zeus changea en loup.
  text: Roi d'Arcadie changé en loup par Zeus. Il avait servi au dieu de la chair humaine.
  related: [Arcadie, Zeus]
  words: [λύκος]
- headword: Philomèle
  originalName: Φιλομήλα
  category: hero
  minLevel: 5
  child: La princesse privée de parole, qui raconta son malheur en le tissant.
  text: Princesse athénienne à qui Térée coupa la langue, et qui le dénonça par une tapisserie. Sa sœur Procné et elle furent changées en oiseaux.
  related: [Procné]
- headword: Amphion
  originalName: Ἀμφίων
  category: hero
  minLevel: 5
  child: Le musicien qui bâtit des murailles en jouant de la lyre.
  text: Fils de Zeus et d'Antiope, qui éleva les murs de Thèbes au son de sa lyre. Jumeau de Zéthos, il épousa Niobé.
  related: [Zeus, Thèbes, lyre, Niobé]
- headword: Adraste
  originalName: Ἄδραστος
  category: hero
  minLevel: 5
  child: Le roi qui attaqua Thèbes et fut sauvé par son cheval merveilleux.
  text: Roi d'Argos, qui mena contre Thèbes l'expédition de son gendre Polynice. Seul des chefs, il en réchappa, grâce à son cheval divin.
  related: [Les Sept contre Thèbes, Argos, Thèbes, Polynice]
- headword: Amphiaraos
  originalName: Ἀμφιάραος
  category: hero
  minLevel: 6
  child: Le devin que la terre avala avec son char.
  text: Devin d'Argos, englouti par la terre avec son char devant Thèbes. Sa femme Ériphyle, achetée par un collier, l'avait forcé à partir.
  related: [Argos, Thèbes]
- headword: Héro et Léandre
  originalName: Ἡρὼ καὶ Λέανδρος
  category: hero
  minLevel: 5
  child: Les amoureux séparés par la mer, que le garçon traversait à la nage.
  text: Amants séparés par l'Hellespont, que le jeune homme traversait chaque nuit à la nage. Il se noya quand la tempête éteignit la lampe qui le guidait.
  related: [Hellespont]
- headword: Lapithes
  originalName: Λαπίθαι
  category: hero
  minLevel: 4
  child: Le peuple qui se battit contre les centaures pendant un mariage.
  text: Peuple légendaire de Thessalie, vainqueur des centaures aux noces de Pirithoos. Ce combat est sculpté au Parthénon et à Olympie.
  related: [centaure, Thessalie, Pirithoos, Parthénon, Olympie]
- headword: Acrisios
  originalName: Ἀκρίσιος
  category: hero
  minLevel: 5
  child: Le grand-père de Persée, qui enferma sa propre fille.
  text: Roi d'Argos, qui enferma sa fille Danaé par peur d'un oracle. Son petit-fils Persée le tua par accident en lançant le disque.
  related: [Argos, Danaé, oracle, Persée]
- headword: Agavé
  originalName: Ἀγαύη
  category: hero
  minLevel: 5
  child: La mère qui, rendue folle par Dionysos, prit son fils pour un lion.
  text: Fille de Cadmos, qui tua son fils Penthée en le prenant pour un lion. Dionysos l'avait frappée de délire pour avoir calomnié Sémélé.
  related: [Les Bacchantes, Cadmos, Penthée, Dionysos, Sémélé]
- headword: Tydée
  originalName: Τυδεύς
  category: hero
  minLevel: 6
  child: Le père de Diomède, un guerrier petit mais terrible.
  text: Père de Diomède et l'un des sept chefs qui attaquèrent Thèbes. Athéna, révoltée par sa sauvagerie, renonça à le rendre immortel.
  related: [Diomède, Thèbes, Athéna]
- headword: Érichthonios
  originalName: Ἐριχθόνιος
  category: hero
  minLevel: 6
  child: Le bébé né de la Terre, qu'Athéna cacha dans une corbeille.
  text: Enfant né de la Terre et d'Héphaïstos, qu'Athéna confia dans une corbeille aux filles de Cécrops. Devenu roi, il aurait fondé les Panathénées.
  related: [Héphaïstos, Athéna, Cécrops, Panathénées]
- headword: Procné
  originalName: Πρόκνη
  category: hero
  minLevel: 5
  child: La sœur de Philomèle, changée en oiseau comme elle.
  text: Épouse de Térée, qui vengea sa sœur Philomèle en tuant son propre fils Itys. Dans la version grecque, elle devient le rossignol.
  otherNames: [Progné]
  related: [Philomèle]
- headword: Céphale
  originalName: Κέφαλος
  category: hero
  minLevel: 5
  child: Le chasseur qui prit sa femme, cachée dans un buisson, pour une bête.
  text: Chasseur aimé d'Éos, qui tua par mégarde son épouse Procris. Jalouse, celle-ci l'épiait, cachée dans un fourré.
  related: [Éos]
- headword: Codros
  originalName: Κόδρος
  category: hero
  minLevel: 6
  child: Le roi qui se déguisa en pauvre et donna sa vie pour sauver Athènes.
  text: Roi légendaire d'Athènes, qui se fit tuer sous un déguisement pour sauver sa ville. Un oracle promettait la victoire aux Doriens s'ils l'épargnaient.
  related: [Athènes, oracle, Doriens]
- headword: Aristée
  originalName: Ἀρισταῖος
  category: hero
  minLevel: 5
  child: Le fils d'Apollon qui apprit aux hommes à élever les abeilles.
  text: Fils d'Apollon, qui enseigna aux hommes l'élevage des abeilles. Selon Virgile, c'est en le fuyant qu'Eurydice fut mordue par un serpent.
  related: [Apollon, Eurydice]
- headword: Hellènes
  originalName: Ἕλληνες
  category: people
  minLevel: 3
  child: Le nom que tous les Grecs se donnent eux-mêmes, aujourd'hui encore.
  text: Nom commun que les Grecs se donnent à eux-mêmes depuis l'époque archaïque. Selon Hérodote, ils partagent le sang, la langue, les sanctuaires et les mœurs.
  related: [barbares, Hérodote]
- headword: Achéens
  originalName: Ἀχαιοί
  category: people
  minLevel: 3
  child: Le nom qu'Homère donne le plus souvent aux Grecs qui attaquent Troie.
  text: Nom le plus fréquent des Grecs chez Homère, qui dit aussi Argiens et Danaens. Il désigna plus tard les habitants du nord du Péloponnèse.
  related: [Achaïe, Homère, Péloponnèse, Troie]
- headword: Doriens
  originalName: Δωριεῖς
  category: people
  minLevel: 4
  child: La grande famille de Grecs dont font partie les Spartiates.
  text: Branche du peuple grec à laquelle appartenaient Sparte, Corinthe et Argos. La tradition les faisait arriver dans le Péloponnèse avec les descendants d'Héraclès.
  related: [Sparte, Corinthe, Argos, Péloponnèse, Héraclès]
- headword: Ioniens
  originalName: Ἴωνες
  category: people
  minLevel: 4
  child: La grande famille de Grecs dont font partie les Athéniens.
  text: Branche du peuple grec à laquelle appartenaient Athènes, Milet et Éphèse. Ses cités d'Asie virent naître la philosophie et l'histoire.
  related: [Ionie, Athènes, Milet, Éphèse]
- headword: Éoliens
  originalName: Αἰολεῖς
  category: people
  minLevel: 5
  child: La grande famille de Grecs dont fait partie la poétesse Sappho.
  text: Branche du peuple grec établie en Thessalie, en Béotie et à Lesbos. Sappho et Alcée composèrent dans son dialecte.
  related: [Thessalie, Béotie, Lesbos, Sappho, Alcée]
- headword: Minoens
  category: people
  minLevel: 3
  child: Le très ancien peuple qui bâtit les palais de la Crète.
  text: Peuple de la Crète de l'âge du bronze, bâtisseur des palais de Cnossos et de Phaistos. Son écriture, le linéaire A, reste incomprise. Son nom, moderne, est tiré de celui de Minos.
  related: [Arthur Evans, Crète, Cnossos, Minos]
- headword: Mycéniens
  category: people
  minLevel: 3
  child: Les premiers Grecs connus, qui bâtissaient des forteresses aux pierres énormes.
  text: Grecs de l'âge du bronze, dont la civilisation domina la mer Égée avant de s'effondrer vers 1200 av. J.-C. Leurs palais tenaient leurs comptes en linéaire B.
  related: [Mycènes, mer Égée, linéaire B]
- headword: Phéniciens
  originalName: Φοίνικες
  category: people
  minLevel: 3
  child: Le peuple de marins à qui les Grecs empruntèrent l'alphabet.
  text: Peuple de marins et de marchands de Tyr, de Sidon et de Byblos. Les Grecs lui empruntèrent son alphabet, en y notant les voyelles.
  related: [Cadmos]
- headword: Mèdes
  originalName: Μῆδοι
  category: people
  minLevel: 4
  child: Le peuple d'Iran que les Grecs confondaient avec les Perses.
  text: Peuple d'Iran dont la capitale était Ecbatane, soumis par Cyrus le Grand vers 550 av. J.-C. Les Grecs donnaient souvent son nom aux Perses.
  related: [guerres médiques, Cyrus le Grand]
- headword: Scythes
  originalName: Σκύθαι
  category: people
  minLevel: 4
  child: Les cavaliers nomades des grandes plaines, au nord de la mer Noire.
  text: Peuple de cavaliers et d'archers nomades, au nord de la mer Noire. Hérodote décrit leurs mœurs et leur résistance à Darius Ier.
  related: [Hérodote, Darius Ier]
- headword: Thraces
  originalName: Θρᾷκες
  category: people
  minLevel: 4
  child: Le peuple guerrier du pays d'Orphée, dans l'actuelle Bulgarie.
  text: Peuple établi entre le Danube et la mer Égée, dans la patrie légendaire d'Orphée. Il était réputé pour ses cavaliers, ses fantassins légers et ses orfèvres.
  related: [mer Égée, Orphée]
- headword: Pélasges
  originalName: Πελασγοί
  category: people
  minLevel: 5
  child: Le peuple mystérieux qui aurait habité la Grèce avant les Grecs.
  text: Nom donné par les Grecs aux premiers habitants de leur pays. Selon Hérodote, ils parlaient une autre langue que le grec.
  related: [Hérodote]
- headword: Phéaciens
  originalName: Φαίακες
  category: people
  minLevel: 3
  child: Le peuple de marins qui ramena enfin Ulysse chez lui.
  text: Peuple légendaire de l'île de Schérie, qui reconduit Ulysse à Ithaque. Les navires du roi Alcinoos se dirigent sans pilote.
  related: [Nausicaa, Ulysse, Ithaque, Alcinoos]
- headword: Hyperboréens
  originalName: Ὑπερβόρεοι
  category: people
  minLevel: 5
  child: Le peuple heureux du Grand Nord, chez qui Apollon passe l'hiver.
  text: Peuple légendaire de l'extrême nord, qui ignore la maladie et la vieillesse. Apollon séjournait chez lui pendant l'hiver.
  related: [Borée, Apollon]
- headword: barbares
  originalName: βάρβαροι
  category: people
  minLevel: 3
  child: Le nom que les Grecs donnaient à tous ceux qui ne parlaient pas leur langue.
  text: Nom donné par les Grecs à tous ceux qui ne parlaient pas leur langue. Il devint surtout méprisant après les guerres médiques.
  related: [Hellènes, guerres médiques]
  words: [βάρβαρος]
