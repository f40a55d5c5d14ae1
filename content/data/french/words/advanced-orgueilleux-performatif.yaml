- headword: orgueilleux
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Qui se croit le plus beau et le plus fort, et regarde les autres de haut.
    2: Qui pense valoir mieux que les autres.
    3: Qui a ou qui montre une trop haute opinion de soi.
    4: Si pénétré de sa valeur qu'il ne supporte ni d'avoir tort ni de rien devoir à personne.
    5: Plein d'une estime excessive de soi. « Fier » peut être un éloge, « hautain » décrit des manières ; ce mot vise une disposition intérieure, parfois bien cachée.
    6: Qui s'estime au-delà de sa mesure ; dans la fable et la tragédie, le trait annonce la chute, comme celle du chêne qui plaignait le roseau.
    7: Épithète des adversaires arrogants dans le roman arthurien, où il sert même de nom à des chevaliers, il qualifie dans la poésie classique tout ce qui se dresse, monts ou flots.
  childExample: Le paon orgueilleux se croit plus beau que tous les autres oiseaux.
  example: Trop orgueilleux pour reconnaître son erreur, il préféra perdre un ami.
  plainEtymology: Vient de « orgueil », un mot des Francs qui voulait dire « fierté ».
  etymology: Dérivé d'orgueil, d'origine francique, avec le suffixe -eux.
  synonyms: [fier, arrogant, hautain]
  childSynonyms: [fier, prétentieux]
  family: [orgueil, orgueilleusement, enorgueillir]
  forms: [orgueilleuse]
- headword: origine
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: L'endroit ou le moment d'où vient quelque chose, comme la source pour la rivière.
    2: Point de départ d'une chose, ce dont elle vient.
    3: Première apparition ou provenance d'un être, d'un objet ou d'un phénomène.
    4: Source à laquelle on remonte pour comprendre ce qu'une chose est devenue.
    5: Ce dont une chose procède. Le « commencement » n'est que le premier moment d'une série ; elle prétend en outre l'expliquer.
    6: Point de départ ; en mathématiques, point d'un repère dont toutes les coordonnées sont nulles, choisi par convention pour situer les autres.
    7: Tirée du verbe latin qui dit le lever des astres, cette source première fascina les Lumières ; Foucault, lisant Nietzsche, oppose à sa recherche une généalogie des provenances multiples.
  childExample: Le mot « pizza » est d'origine italienne.
  example: L'étiquette doit mentionner le pays d'origine des fruits.
  otherSenses:
    - { minLevel: 2, text: "Famille, pays ou milieu dont une personne est issue." }
    - { minLevel: 3, text: "Cause d'un événement." }
  plainEtymology: Vient d'un mot latin qui veut dire « naissance ».
  etymology: Du latin origo, « provenance, naissance », d'oriri, « se lever, naître ».
  etymons: [{ dictId: latin, headword: origo, meaning: provenance }, { dictId: latin, headword: oriri, meaning: se lever }]
  synonyms: [source, provenance, commencement]
  family: [original, originaire, originel]
- headword: orthodoxie
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Les idées qu'un groupe trouve les seules bonnes, un peu comme la règle officielle d'un jeu.
    2: Ensemble des idées qu'une religion ou un groupe déclare justes.
    3: Doctrine reconnue comme seule vraie par une autorité, ou conformité à cette doctrine.
    4: Fidélité à l'enseignement établi, qui passe pour de la rigueur ou pour du conformisme.
    5: Conformité au dogme religieux et, par extension, à la ligne d'une école ou d'un parti. Elle ne se définit que face à l'« hétérodoxie » et à l'« hérésie ».
    6: Doctrine dominante d'un champ ; en économie, le terme vise le courant néoclassique et, en matière budgétaire, l'attachement à l'équilibre des comptes.
    7: Cette « opinion droite » fut fixée par les conciles ; l'historien Walter Bauer a soutenu qu'elle ne précédait pas partout les hérésies, mais résultait de la victoire d'un courant.
  childExample: Les gardiens de l'orthodoxie refusaient toute idée contraire à la doctrine officielle.
  example: Soupçonné d'hérésie, le théologien dut donner des gages de son orthodoxie.
  otherSenses:
    - { minLevel: 4, text: "Ensemble des Églises chrétiennes d'Orient de tradition byzantine, séparées de Rome." }
  plainEtymology: Vient de deux mots grecs qui veulent dire « droit » et « opinion ».
  etymology: Du grec ὀρθοδοξία, de ὀρθός, « droit », et δόξα, « opinion ».
  etymons: [{ dictId: greek, headword: ὀρθοδοξία, meaning: opinion droite }, { dictId: greek, headword: ὀρθός, meaning: droit }, { dictId: greek, headword: δόξα, meaning: opinion }]
  synonyms: [dogme, norme]
  family: [orthodoxe, hétérodoxie]
- headword: osmose
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Le passage de l'eau à travers une peau très fine, qui fait gonfler un raisin sec mis à tremper.
    2: Passage de l'eau à travers une fine paroi, vers le côté le plus salé ou le plus sucré.
    3: Déplacement d'un solvant à travers une membrane, de la solution la moins concentrée vers la plus concentrée.
    4: Transfert spontané d'eau entre deux milieux séparés par une membrane, qui tend à rapprocher leurs concentrations.
    5: Flux de solvant à travers une paroi semi-perméable ; au figuré, influence insensible et mutuelle. Dans la « dialyse », ce sont des substances dissoutes qui traversent.
    6: En chimie physique, flux de solvant dû à une différence de potentiel chimique de part et d'autre d'une membrane ; une pression suffisante l'inverse, principe du dessalement.
    7: Dutrochet décrivit ce passage de liquide sous les noms d'endosmose et d'exosmose, dont Graham tira le terme simple en 1854 ; l'usage courant en a fait l'image de l'entente parfaite.
  childExample: Dans le bol d'eau, le raisin sec gonfle par osmose.
  example: L'eau traverse la membrane de la cellule par osmose.
  otherSenses:
    - { minLevel: 4, text: "Influence réciproque et entente profonde entre des personnes ou des cultures." }
  plainEtymology: Vient d'un mot grec qui veut dire « poussée ».
  etymology: Emprunté à l'anglais au XIXe siècle ; le mot est formé sur le grec ὠσμός, « poussée ».
  etymons: [{ dictId: greek, headword: ὠσμός, meaning: poussée }]
  family: [osmotique, endosmose]
- headword: ostensible
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Fait exprès pour être vu, comme un énorme bâillement qui montre qu'on s'ennuie.
    2: Que l'on fait sans se cacher, pour que les autres le remarquent.
    3: Qui est montré ouvertement, avec l'intention d'attirer l'attention.
    4: Rendu visible à dessein, de sorte que le geste vaut message ou défi.
    5: Délibérément apparent. « Visible » n'implique aucune intention ; « ostentatoire » ajoute l'étalage et la vanité ; le mot se tient entre les deux.
    6: Qui se donne à remarquer ; en droit scolaire français, depuis 2004, se dit du port d'un signe faisant immédiatement reconnaître une appartenance religieuse.
    7: Il signifiait « qui peut être montré », comme la lettre qu'un diplomate doublait d'instructions secrètes ; de la permission de montrer, on est passé à la volonté d'être vu.
  childExample: Pour montrer à tous qu'il s'ennuie, Max bâille de façon ostensible.
  example: Elle lui tourna le dos avec un mépris ostensible, afin que nul ne l'ignore.
  plainEtymology: Vient d'un mot latin qui veut dire « montrer ».
  etymology: Du latin médiéval ostensibilis, formé sur ostendere, « montrer ».
  etymons: [{ dictId: latin, headword: ostendere, meaning: montrer }]
  synonyms: [affiché, manifeste, apparent]
  childSynonyms: [visible]
  family: [ostensiblement, ostentation, ostensoir]
- headword: ostentation
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Le fait de montrer ses belles affaires à tout le monde pour se faire admirer.
    2: Façon d'étaler ses richesses ou ses qualités devant les autres.
    3: Mise en valeur excessive d'un avantage, par désir de paraître.
    4: Étalage indiscret, qui rend suspecte jusqu'à la vertu dont on fait parade.
    5: Exhibition vaniteuse de ce qu'on possède. L'« affectation » simule une qualité absente ; elle peut en étaler une bien réelle.
    6: En sociologie, dépense faite pour être vue et attester un rang ; Veblen en a fait le ressort de la consommation des classes de loisir.
    7: Cet étalage, blâmé par les moralistes comme une vaine gloire, est défendu par Gracián, pour qui le mérite doit paraître ; Jean Rousset en fait un trait du baroque, sous l'emblème du paon.
  childExample: La duchesse agite ses bagues avec ostentation pour que chacun les admire.
  example: Fort riche, il vivait pourtant simplement et donnait sans ostentation.
  plainEtymology: Vient d'un mot latin qui veut dire « action de montrer ».
  etymology: Du latin ostentatio, « étalage », d'ostentare, « montrer avec insistance ».
  etymons: [{ dictId: latin, headword: ostentatio, meaning: étalage }, { dictId: latin, headword: ostentare, meaning: montrer avec insistance }]
  synonyms: [étalage, parade, exhibition]
  family: [ostentatoire, ostensible]
- headword: ostracisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  levels:
    1: Quand tout un groupe laisse quelqu'un de côté et ne lui parle plus.
    2: Mise à l'écart d'une personne par son groupe.
    3: Attitude hostile d'une collectivité qui rejette l'un de ses membres.
    4: Exclusion souvent silencieuse, faite de portes fermées plutôt que de condamnations déclarées.
    5: Rejet collectif d'une personne ou d'une catégorie. L'« expulsion » est un acte ponctuel et officiel ; lui peut durer sans que personne en ait donné l'ordre.
    6: En psychologie sociale, fait d'être ignoré et exclu, qui menace le besoin d'appartenance et l'estime de soi, même dans un simple jeu de balle expérimental.
    7: À Athènes, un vote sur tessons éloignait pour dix ans un citoyen jugé trop influent, sans confisquer ses biens ; cette précaution légale a donné son nom à l'exclusion informelle.
  childExample: Plus personne ne parle au vilain petit canard, qui souffre de cet ostracisme.
  example: Frappé d'ostracisme par ses confrères, il ne fut plus invité nulle part.
  otherSenses:
    - { minLevel: 4, text: "Dans l'Athènes antique, bannissement de dix ans voté par les citoyens." }
  plainEtymology: Vient du nom grec du morceau de poterie sur lequel on écrivait qui devait quitter la ville.
  etymology: Du grec ὀστρακισμός, « bannissement », de ὄστρακον, « coquille, tesson », support du vote.
  etymons: [{ dictId: greek, headword: ὀστρακισμός, meaning: bannissement }, { dictId: greek, headword: ὄστρακον, meaning: tesson }]
  synonyms: [exclusion, rejet, mise à l'écart]
  childSynonyms: [rejet]
  family: [ostraciser]
- headword: ouragan
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 🌀
  levels:
    1: Une énorme tempête, avec un vent si fort qu'il arrache les arbres et les toits.
    2: Tempête très violente, qui naît souvent au-dessus des mers chaudes.
    3: Tempête tourbillonnante dont les vents atteignent environ 120 kilomètres par heure ou davantage.
    4: Déchaînement de vent et de pluie qui dévaste une région entière, image de la force irrésistible.
    5: Tempête extrême et, au figuré, tumulte qui emporte tout. Large de centaines de kilomètres, il diffère de la « tornade », étroite et brève.
    6: En météorologie, cyclone tropical de l'Atlantique nord ou du Pacifique nord-est, appelé typhon en Asie ; c'est aussi le nom du degré 12 de l'échelle de Beaufort.
    7: Pris aux Taïnos par les Espagnols, le nom de la tempête antillaise s'est étendu à tout vent furieux, avant que la science ne le ramène à sa région d'origine.
  childExample: Venu de l'océan, un ouragan a arraché tous les toits de l'île.
  example: En 2005, l'ouragan Katrina a dévasté La Nouvelle-Orléans.
  otherSenses:
    - { minLevel: 4, text: "Mouvement violent et tumultueux de colère, de passion ou de protestation." }
  plainEtymology: Vient d'un mot des premiers habitants des Antilles, rapporté par les Espagnols.
  etymology: De l'espagnol huracán, emprunté au taïno, langue amérindienne des Antilles.
  synonyms: [cyclone, typhon, tempête]
- headword: outrecuidance
  partOfSpeech: noun
  gender: feminine
  register: formal
  minLevel: 6
  levels:
    1: Le toupet de celui qui se croit si fort qu'il donne des leçons à son maître.
    2: Attitude d'une personne tellement sûre d'elle qu'elle en devient impolie.
    3: Confiance excessive en soi, qui se traduit par de l'insolence.
    4: Audace de qui s'estime assez pour oublier les égards dus aux autres ; le mot exprime une indignation hautaine.
    5: Présomption poussée jusqu'à l'effronterie. La « fatuité » se contente de s'admirer ; elle passe aux actes et empiète sur autrui.
    6: Assurance insolente ; dans les études médiévales, le terme nomme la démesure du chevalier qui présume de ses forces ou oublie son rang.
    7: C'est, à la lettre, le fait de « croire au-delà » de ce qu'on vaut ; ce nom de la présomption conserve le verbe « cuider », sorti de l'usage au XVIIe siècle.
  childExample: Le moucheron eut l'outrecuidance de se dire plus fort que le lion.
  example: Ce débutant a poussé l'outrecuidance jusqu'à corriger son maître en public.
  plainEtymology: Vient d'un vieux verbe qui voulait dire « se croire plus qu'on n'est ».
  etymology: De l'ancien verbe outrecuider, composé d'outre et de cuider, « croire », issu du latin cogitare, « penser ».
  etymons: [{ dictId: latin, headword: cogitare, meaning: penser }]
  synonyms: [présomption, impertinence, arrogance, effronterie]
  childSynonyms: [toupet, insolence]
  family: [outrecuidant]
- headword: oxygène
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Un gaz invisible qui est dans l'air et que tu respires pour vivre.
    2: Gaz sans couleur ni odeur, nécessaire à la respiration et au feu.
    3: Élément chimique de symbole O, dont le gaz forme environ un cinquième de l'air.
    4: Élément présent dans l'air, l'eau et les roches, qui entretient la vie et les combustions ; il symbolise ce qui permet de reprendre souffle.
    5: Au sens strict, élément de numéro atomique 8 ; le gaz respirable est le « dioxygène », et l'« ozone » sa forme à trois atomes.
    6: Élément très électronégatif ; en biologie, sa molécule accepte les électrons au terme de la chaîne respiratoire, et sa présence dans l'atmosphère résulte de la photosynthèse.
    7: Isolé par Scheele et Priestley, ce gaz de la combustion fut nommé par Lavoisier, qui le croyait présent dans tous les acides ; le nom a survécu à l'erreur.
  childExample: Quand tu respires, tes poumons prennent l'oxygène de l'air.
  example: Les globules rouges transportent l'oxygène des poumons vers les organes.
  plainEtymology: Vient de mots grecs qui veulent dire « qui fabrique des acides ».
  etymology: Créé par Lavoisier à partir du grec ὀξύς, « acide », et de l'élément -gène, « qui engendre ».
  etymons: [{ dictId: greek, headword: ὀξύς, meaning: aigu ou acide }]
  synonyms: [dioxygène]
  family: [oxygéner, oxygénation, oxyde]
- headword: oxymore
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: Deux mots contraires mis ensemble pour surprendre, comme « un petit géant ».
    2: Expression qui réunit deux mots de sens opposés.
    3: Figure de style qui allie dans un même groupe deux termes contradictoires.
    4: Alliance de mots incompatibles, dont le choc fait sentir une réalité ambiguë ou inexprimable.
    5: Union syntaxique de termes contraires. L'« antithèse » maintient les opposés face à face ; lui les fond dans un seul objet, tel le soleil noir de Nerval.
    6: En stylistique, attribution à un mot d'un trait que son sens exclut, forçant une réinterprétation ; pétrarquistes et mystiques en usent pour dire ce qui excède la logique.
    7: Cette alliance de contraires porte un nom qui en est une, « fin et sot » ; la rhétorique française a longtemps préféré parler d'alliance de mots.
  childExample: « Un silence assourdissant » est un oxymore, car ces deux mots se contredisent.
  example: L'« obscure clarté » de Corneille est un oxymore célèbre.
  plainEtymology: Vient de deux mots grecs contraires, qui veulent dire « malin » et « sot ».
  etymology: Du grec ὀξύμωρον, de ὀξύς, « aigu, fin », et μωρός, « sot ».
  etymons: [{ dictId: greek, headword: ὀξύς, meaning: aigu }, { dictId: greek, headword: μωρός, meaning: sot }]
  synonyms: [alliance de mots]
  family: [oxymorique]
  variants: [oxymoron]
- headword: pagaille
  partOfSpeech: noun
  gender: feminine
  register: familiar
  minLevel: 2
  levels:
    1: Un grand désordre, comme une chambre où les jouets traînent partout.
    2: Situation où tout est mélangé et où plus personne ne s'y retrouve.
    3: Grand désordre matériel ou manque complet d'organisation.
    4: Confusion agitée, plus exaspérante que grave, dont on parle avec agacement ou amusement.
    5: Désordre des choses ou des gens. Le « fouillis » est immobile, le « chaos » tragique ; elle suggère un remue-ménage où chacun gêne l'autre.
    6: Désorganisation générale ; dans la presse et la polémique politique, le mot dépeint transports ou institutions déréglés, en sous-entendant une faute des responsables.
    7: Venu des marins, chez qui mouiller « en pagale » était jeter l'ancre à la hâte, il a glissé de la précipitation au désordre, puis à la profusion.
  childExample: Quelle pagaille dans ta chambre, il y a des jouets partout !
  example: La panne des feux a semé la pagaille dans tout le centre-ville.
  otherSenses:
    - { minLevel: 3, text: "« En pagaille » signifie en très grande quantité." }
  plainEtymology: Vient d'une expression de marins qui voulait dire « à toute vitesse, n'importe comment ».
  etymology: De la locution maritime en pagale, « en hâte, en désordre », d'origine discutée ; on l'a rapprochée de pagaie.
  synonyms: [désordre, fouillis, bazar]
  variants: [pagaïe, pagaye]
- headword: paisible
  partOfSpeech: adjective
  minLevel: 2
  levels:
    1: Calme et tranquille, comme un bébé qui dort.
    2: Où il n'y a ni bruit, ni agitation, ni dispute.
    3: Dont rien ne vient troubler la tranquillité.
    4: Empreint d'un calme doux et durable, qui se communique à ceux qui l'approchent.
    5: Qui est en paix, en parlant d'un lieu, d'une vie ou d'un caractère. « Pacifique » dit la volonté d'éviter la guerre ; lui décrit un état.
    6: Exempt de trouble ; en droit civil, qualifie la possession exercée sans violence, l'une des conditions pour acquérir un bien par prescription.
    7: Dérivé de l'ancienne forme « pais », il s'est dit du prince dont nul ne contestait le trône ; cette tranquillité juridique s'est effacée derrière celle des lieux et des âmes.
  childExample: Bien au chaud dans son berceau, le bébé dort d'un sommeil paisible.
  example: Ils coulent une retraite paisible, loin du tumulte des villes.
  otherSenses:
    - { minLevel: 2, text: "Qui a un caractère doux et ne cherche pas la dispute." }
  plainEtymology: Vient du mot « paix ».
  etymology: Dérivé de pais, ancienne forme de paix, du latin pax.
  etymons: [{ dictId: latin, headword: pax, meaning: paix }]
  synonyms: [calme, tranquille, serein]
  family: [paix, paisiblement, apaiser]
- headword: palais
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: La maison immense et magnifique d'un roi ou d'une reine.
    2: Grande et riche demeure d'un personnage très important.
    3: Résidence vaste et somptueuse d'un souverain, d'un chef d'État ou d'un grand seigneur.
    4: Demeure d'apparat, conçue pour manifester la puissance autant que pour loger.
    5: Résidence princière et, par extension, grand édifice public. Ordinairement urbain, il se distingue du « château », héritier de la forteresse et lié à un domaine.
    6: En archéologie, ensemble monumental où siège le pouvoir ; à Mari ou à Pylos, il réunit appartements, archives, ateliers et magasins qui commandent l'économie.
    7: La colline du Palatin, où résidait Auguste, a nommé toute demeure souveraine ; à Paris, celle de la Cité, laissée aux juges, a transmis le mot aux tribunaux.
  childExample: Le sultan habite un palais de marbre aux cent fenêtres.
  example: Le président reçoit ses hôtes au palais de l'Élysée.
  otherSenses:
    - { minLevel: 2, text: "Partie supérieure de l'intérieur de la bouche." }
    - { minLevel: 3, text: "Grand bâtiment public, où siègent des tribunaux ou qui accueille expositions, sports et congrès." }
    - { minLevel: 4, text: "Sens du goût." }
  plainEtymology: Vient du nom d'une colline de Rome, le Palatin, où habitaient les empereurs.
  etymology: Du latin palatium, nom du mont Palatin, puis de la demeure impériale. Le nom de la voûte de la bouche remonte à palatum.
  etymons: [{ dictId: latin, headword: palatium, meaning: demeure impériale }, { dictId: latin, headword: palatum, meaning: voûte de la bouche }]
  synonyms: [château]
  family: [palace, palatial]
- headword: palingénésie
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Naître une nouvelle fois, comme le phénix, l'oiseau des légendes qui sort de ses cendres.
    2: Retour à la vie de ce qui avait disparu.
    3: Renaissance d'un être, d'une société ou du monde entier.
    4: Régénération qui suit une destruction, conçue comme un cycle ou comme une étape vers un état meilleur.
    5: Nouvelle naissance, cosmique ou morale. La « résurrection » rend la vie à un individu ; ce terme désigne plutôt le recommencement d'un ordre entier.
    6: Dans la physique stoïcienne, reconstitution périodique du monde après son embrasement, chaque cycle ramenant les mêmes êtres et les mêmes événements.
    7: Renaissance du cosmos, puis régénération baptismale, elle devient une théorie du vivant chez Charles Bonnet et, chez Ballanche, la loi des sociétés qui progressent à travers leurs épreuves.
  childExample: Le phénix renaît de ses cendres, et les savants appellent cela une palingénésie.
  example: Pour les stoïciens, chaque embrasement de l'univers est suivi d'une palingénésie.
  plainEtymology: Vient de deux mots grecs qui veulent dire « de nouveau » et « naissance ».
  etymology: Par le bas latin, du grec παλιγγενεσία, de πάλιν, « de nouveau », et γένεσις, « naissance ».
  etymons: [{ dictId: greek, headword: παλιγγενεσία, meaning: renaissance }, { dictId: greek, headword: πάλιν, meaning: de nouveau }, { dictId: greek, headword: γένεσις, meaning: naissance }]
  synonyms: [renaissance, régénération]
  family: [palingénésique, genèse]
- headword: palinodie
  partOfSpeech: noun
  gender: feminine
  register: formal
  minLevel: 7
  levels:
    1: Dire aujourd'hui tout le contraire d'hier, comme une girouette qui tourne avec le vent.
    2: Changement d'avis complet, par lequel on renie ce qu'on avait dit.
    3: Désaveu de ses opinions antérieures, notamment en politique.
    4: Revirement public, que l'on attribue à l'intérêt ou à la lâcheté plutôt qu'à la réflexion.
    5: Reniement de ses propres paroles, souvent dénoncé au pluriel. La « rétractation » peut honorer son auteur ; ce mot le taxe d'opportunisme.
    6: En histoire littéraire, poème où l'auteur rétracte un écrit précédent ; Socrate en reprend le modèle dans le Phèdre pour réparer son discours contre l'Amour.
    7: Stésichore, aveuglé pour avoir médit d'Hélène, aurait recouvré la vue par un chant contraire ; cette réparation pieuse a laissé son nom aux revirements sans honneur.
  childExample: Hier il était contre, aujourd'hui il jure qu'il est pour, quelle palinodie !
  example: Par une nouvelle palinodie, le député vota la loi qu'il pourfendait la veille.
  plainEtymology: Vient d'un mot grec qui veut dire « chant en sens contraire ».
  etymology: Par le bas latin, du grec παλινῳδία, de πάλιν, « en sens inverse », et ᾠδή, « chant ».
  etymons: [{ dictId: greek, headword: παλινῳδία, meaning: rétractation }, { dictId: greek, headword: πάλιν, meaning: en sens inverse }, { dictId: greek, headword: ᾠδή, meaning: chant }]
  synonyms: [revirement, volte-face, rétractation]
  family: [palinodique, ode]
- headword: pallier
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Trouver une solution en attendant mieux, comme mettre un seau sous une fuite.
    2: Rendre un problème moins gênant sans le régler vraiment.
    3: Compenser un manque ou atténuer un défaut par un moyen provisoire.
    4: Parer aux effets d'un mal faute d'en supprimer la cause ; l'usage soigné construit ce verbe sans « à ».
    5: Atténuer par un expédient. « Remédier à » suppose une vraie solution, et sa construction déteint souvent sur ce verbe, qui est transitif direct.
    6: En médecine, soulager les symptômes sans agir sur la maladie ; de là le nom des soins qui visent le confort plutôt que la guérison.
    7: D'abord « couvrir d'un manteau », donc déguiser une faute, il a pris par la médecine le sens de guérir en apparence, puis celui de compenser un manque.
  childExample: Pour pallier le manque de chaises, nous nous asseyons sur des caisses.
  example: L'hôpital recrute des intérimaires pour pallier l'absence de titulaires.
  plainEtymology: Vient d'un mot latin qui veut dire « couvrir d'un manteau ».
  etymology: Du bas latin palliare, « couvrir d'un manteau », de pallium, « manteau ».
  etymons: [{ dictId: latin, headword: palliare, meaning: couvrir d'un manteau }, { dictId: latin, headword: pallium, meaning: manteau }]
  synonyms: [compenser, atténuer]
  family: [palliatif]
- headword: pamphlet
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: Un petit texte plein de colère, écrit pour attaquer quelqu'un, par exemple un roi.
    2: Court écrit qui critique très durement une personne ou une idée.
    3: Texte bref et violent dirigé contre un pouvoir, une institution ou un personnage connu.
    4: Écrit de combat, né de l'actualité, qui cherche à accabler l'adversaire plus qu'à le convaincre.
    5: Ouvrage d'attaque, véhément et partial. La « satire » fait rire d'un travers, le « libelle » diffame ; lui se réclame d'une indignation.
    6: Genre polémique dont Marc Angenot a décrit la posture, celle d'un homme seul, sans mandat, criant une vérité évidente contre l'imposture générale.
    7: Du titre d'une comédie latine médiévale, l'anglais a tiré le nom de toute brochure ; le français l'a réservé à l'écrit d'attaque, qu'illustra Paul-Louis Courier.
  childExample: L'écrivain en colère publie un pamphlet de dix pages contre le roi.
  example: Napoléon le Petit est un virulent pamphlet de Victor Hugo.
  plainEtymology: Vient d'un mot anglais qui veut dire « petit livre ».
  etymology: De l'anglais pamphlet, « brochure », tiré du nom familier du Pamphilus, poème dialogué latin du XIIe siècle.
  synonyms: [libelle, diatribe, brûlot]
  family: [pamphlétaire]
- headword: panacée
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Une potion qui guérirait toutes les maladies, comme dans les contes.
    2: Remède ou solution que l'on croit capable de tout arranger.
    3: Remède prétendument universel, contre tous les maux ou tous les problèmes.
    4: Solution miracle, que l'on n'évoque guère que pour nier qu'elle existe.
    5: Médicament universel et, au figuré, réponse à tout. L'« antidote » combat un mal précis ; la dire « universelle » passe pour un pléonasme.
    6: En histoire de la pharmacie, préparation réputée tout guérir, comme la thériaque ; l'idée de causes propres à chaque maladie a ruiné cette prétention.
    7: Nom grec de plantes guérisseuses et d'une fille d'Asclépios, ce remède à tout fut recherché par les alchimistes avant de servir à railler les solutions uniques.
  childExample: Le charlatan vend une panacée qui guérit, dit-il, toutes les maladies.
  example: Le numérique peut aider l'école, mais ce n'est pas la panacée.
  plainEtymology: Vient de deux mots grecs qui veulent dire « tout » et « remède ».
  etymology: Par le latin panacea, du grec πανάκεια, de πᾶς, « tout », et ἄκος, « remède ».
  etymons: [{ dictId: latin, headword: panacea, meaning: plante qui guérit tout }, { dictId: greek, headword: πανάκεια, meaning: remède universel }, { dictId: greek, headword: ἄκος, meaning: remède }]
  synonyms: [remède miracle, remède universel]
- headword: panégyrique
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  levels:
    1: Un grand discours où l'on ne dit que du bien de quelqu'un.
    2: Discours rempli de compliments, prononcé en l'honneur d'une personne.
    3: Discours solennel à la louange d'un personnage, d'une cité ou d'un saint.
    4: Louange sans réserve, que son excès même fait soupçonner de complaisance.
    5: Éloge d'apparat et, par ironie, louange outrée. L'« apologie » répond à une accusation ; lui célèbre ce que personne n'est censé contester.
    6: En rhétorique, éloge public relevant du genre épidictique ; celui de Trajan par Pline le Jeune trace, sous la louange, le modèle proposé au prince.
    7: D'abord harangue prononcée devant les Grecs assemblés pour une fête, il doit à Isocrate célébrant Athènes son sens d'éloge, que la chaire appliqua ensuite aux saints.
  childExample: Le ministre fait le panégyrique du roi, une heure entière de compliments !
  example: Cette biographie sans la moindre réserve tourne au panégyrique.
  plainEtymology: Vient d'un mot grec qui désignait une fête réunissant tout le peuple.
  etymology: Par le latin panegyricus, du grec πανηγυρικός, de πανήγυρις, « assemblée de fête ».
  etymons: [{ dictId: latin, headword: panegyricus, meaning: éloge public }, { dictId: greek, headword: πανήγυρις, meaning: assemblée de fête }]
  synonyms: [éloge, louange, dithyrambe]
  childSynonyms: [compliment]
  family: [panégyriste]
- headword: panthéisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 7
  levels:
    1: Croire que Dieu, c'est le monde entier, avec les arbres, la mer et les étoiles.
    2: Croyance selon laquelle Dieu et la nature ne font qu'un.
    3: Doctrine qui identifie Dieu à la totalité de ce qui existe.
    4: Conception d'un divin présent en toute chose, sans créateur séparé ; chez les poètes, sentiment d'une nature sacrée.
    5: Identification de Dieu et du monde. Le « théisme » les sépare, le « panenthéisme » place le monde en Dieu sans l'y égaler.
    6: En philosophie de la religion, thèse de l'immanence intégrale du divin, attribuée aux stoïciens et à Spinoza ; elle rend problématiques le mal et la liberté individuelle.
    7: Né au début du XVIIIe siècle autour de John Toland, ce nom de la doctrine du Dieu-Tout servit d'accusation, notamment dans la querelle opposant Jacobi à Mendelssohn.
  childExample: Selon le panthéisme, Dieu et la nature sont une seule et même chose.
  example: La formule « Dieu, c'est-à-dire la Nature » a fait taxer Spinoza de panthéisme.
  plainEtymology: Vient de deux mots grecs qui veulent dire « tout » et « dieu ».
  etymology: Formé d'après l'anglais pantheist, sur le grec πᾶς, « tout », et θεός, « dieu ».
  etymons: [{ dictId: greek, headword: πᾶς, meaning: tout }, { dictId: greek, headword: θεός, meaning: dieu }]
  family: [panthéiste, théisme, panthéon]
- headword: papoter
  partOfSpeech: verb
  register: familiar
  minLevel: 2
  emoji: 💬
  levels:
    1: Parler de tout et de rien avec un copain, pour le plaisir.
    2: Bavarder tranquillement de petites choses sans importance.
    3: Échanger longuement des propos légers et sans conséquence.
    4: Causer entre familiers, moins pour s'informer que pour le plaisir d'être ensemble.
    5: Converser de riens. Le verbe n'a ni la malveillance de « cancaner » ni le bruit de « jacasser », mais peut être condescendant.
    6: Parler sans autre but que d'entretenir le lien, activité où l'anthropologie linguistique reconnaît la communion phatique décrite par Malinowski.
    7: Bâti sur un radical qui mime le mouvement des lèvres, ce verbe du bavardage doit à son suffixe, celui de « tapoter », l'idée d'une action menue et répétée.
  childExample: Les deux copines adorent papoter de tout et de rien à la récréation.
  example: Nous avons passé l'après-midi à papoter autour d'un thé.
  plainEtymology: Vient d'un son, « pap », qui imite les lèvres qui remuent.
  etymology: Formé avec le suffixe -oter sur le radical expressif de l'ancien français papeter, « babiller ».
  synonyms: [bavarder, causer, babiller]
  family: [papotage]
- headword: paradoxal
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qui est le contraire de ce qu'on attend, comme un marin qui a peur de l'eau.
    2: Qui surprend parce que cela semble contraire à la logique.
    3: Qui heurte l'opinion commune ou paraît renfermer une contradiction.
    4: Qui déconcerte en unissant des traits opposés, mais peut se révéler vrai à l'examen.
    5: Contraire à l'attente ou au sens commun. Ce qui est « contradictoire » ne peut être vrai ; ici, l'incompatibilité n'est peut-être qu'apparente.
    6: Qui réunit des caractères opposés ; Michel Jouvet a nommé ainsi la phase du sommeil où un cerveau très actif coexiste avec des muscles relâchés.
    7: L'adjectif qualifiait ce qui va contre la doxa, comme les thèses stoïciennes ; l'usage a déplacé le conflit, de l'opinion reçue vers la cohérence interne de la chose.
  childExample: Un pâtissier qui déteste le sucre, c'est paradoxal !
  example: Il peut sembler paradoxal qu'ouvrir une route nouvelle aggrave les embouteillages.
  plainEtymology: Vient d'un mot grec qui veut dire « contraire à ce qu'on pense ».
  etymology: Dérivé de paradoxe, du grec παράδοξος, « contraire à l'attente », formé sur δόξα, « opinion ».
  etymons: [{ dictId: greek, headword: παράδοξος, meaning: contraire à l'attente }, { dictId: greek, headword: δόξα, meaning: opinion }]
  synonyms: [contre-intuitif, déconcertant]
  childSynonyms: [étonnant, bizarre]
  family: [paradoxe, paradoxalement]
  forms: [paradoxale, paradoxaux]
- headword: parallèle
  partOfSpeech: adjective
  minLevel: 3
  emoji: 🛤️
  levels:
    1: Qui suit une autre ligne sans jamais la toucher, comme les deux rails du train.
    2: Se dit d'une ligne qui reste toujours à la même distance d'une autre.
    3: Se dit de droites d'un même plan, ou de plans, qui ne se coupent pas.
    4: Qui garde la même direction qu'autre chose, et l'accompagne donc sans la rejoindre.
    5: De même direction et, au figuré, qui se développe de façon semblable ou en marge. « Simultané » ne dit que la coïncidence dans le temps.
    6: En géométrie affine, se dit de droites de même direction ; en admettant qu'elles puissent être confondues, on obtient une relation d'équivalence.
    7: Euclide qualifie ainsi les droites d'un plan qui jamais ne se rencontrent ; les vains efforts pour démontrer son postulat conduisirent Lobatchevski et Bolyai à une autre géométrie.
  childExample: Trace une droite parallèle à celle-ci, elles ne doivent jamais se croiser.
  example: Notre rue est parallèle au boulevard et ne le coupe donc nulle part.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 3, text: "Cercle imaginaire du globe dont tous les points ont la même latitude." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 4, text: "Comparaison suivie entre deux personnes ou deux choses." }
    - { partOfSpeech: noun, gender: feminine, minLevel: 3, text: "Droite qui a la même direction qu'une autre." }
    - { minLevel: 4, text: "Qui existe en marge de ce qui est officiel." }
  plainEtymology: Vient d'un mot grec qui veut dire « l'un à côté de l'autre ».
  etymology: Par le latin parallelus, du grec παράλληλος, « placé l'un à côté de l'autre ».
  etymons: [{ dictId: latin, headword: parallelus, meaning: parallèle }, { dictId: greek, headword: παράλληλος, meaning: placé côte à côte }]
  family: [parallèlement, parallélisme, parallélogramme]
- headword: paralogisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 7
  levels:
    1: Une erreur en réfléchissant, comme « les oiseaux volent, la mouche vole, donc c'est un oiseau ».
    2: Raisonnement faux que l'on fait sans vouloir tromper.
    3: Faute de raisonnement commise de bonne foi.
    4: Argument d'apparence rigoureuse, dont le défaut échappe à celui-là même qui l'avance.
    5: Inférence invalide et involontaire ; le « sophisme », qui peut avoir exactement la même forme, suppose l'intention de tromper.
    6: En logique, raisonnement vicié par sa forme ou par l'équivoque d'un terme, comme l'affirmation du conséquent, qui confond une implication avec sa réciproque.
    7: Faux raisonnement chez Aristote, il devient transcendantal chez Kant, lorsque la raison, par une illusion inévitable, conclut du « je pense » à une âme substantielle.
  childExample: Croire que la baleine est un poisson parce qu'elle nage, c'est faire un paralogisme.
  example: L'auteur étant de bonne foi, son faux raisonnement est un paralogisme plutôt qu'un sophisme.
  plainEtymology: Vient d'un mot grec qui veut dire « raisonnement à côté ».
  etymology: Du grec παραλογισμός, de παρά, « à côté », et λογισμός, « calcul, raisonnement ».
  etymons: [{ dictId: greek, headword: παραλογισμός, meaning: faux raisonnement }, { dictId: greek, headword: λογισμός, meaning: raisonnement }]
  family: [logique, syllogisme]
- headword: parangon
  partOfSpeech: noun
  gender: masculine
  register: formal
  minLevel: 7
  levels:
    1: Le meilleur exemple de tous, comme Hercule pour la force.
    2: Personne ou chose qui est le modèle parfait d'une qualité.
    3: Modèle accompli auquel on compare les autres.
    4: Incarnation exemplaire d'une qualité, souvent citée avec une pointe d'ironie.
    5: Exemple porté à la perfection. L'« archétype » est premier et le « prototype » provisoire ; lui est insurpassable, dans la vertu comme dans le vice.
    6: Modèle d'excellence ; la joaillerie appelait ainsi un diamant ou une perle sans défaut, dignes de servir de référence.
    7: Le mot remonte au nom italien de la pierre de touche ; il a signifié « comparaison », puis le terme idéal de celle-ci, le modèle.
  childExample: Ce chevalier est un parangon de courage, tous veulent lui ressembler.
  example: Celui qui se posait en parangon de vertu fraudait le fisc depuis vingt ans.
  plainEtymology: Vient d'un mot espagnol qui veut dire « comparaison ».
  etymology: De l'espagnol parangón, altération de l'italien paragone, « pierre de touche, comparaison ».
  synonyms: [modèle, exemple, idéal]
  childSynonyms: [modèle]
  family: [parangonner, parangonnage]
- headword: parasite
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Un être vivant qui s'installe sur un autre pour se nourrir, comme le pou.
    2: Animal, plante ou champignon qui vit aux dépens d'un autre être vivant.
    3: Organisme qui tire sa nourriture d'un hôte, sur lequel ou dans lequel il vit.
    4: Être qui exploite durablement un hôte et l'affaiblit sans rien lui apporter.
    5: Organisme vivant aux dépens d'un autre. Le « prédateur » tue aussitôt, le « commensal » ne nuit pas ; lui a besoin de la survie de celui qu'il lèse.
    6: En écologie, espèce qui fait d'une autre son habitat et sa ressource ; son cycle peut exiger plusieurs hôtes, comme le moustique et l'homme pour l'agent du paludisme.
    7: Convive des repas sacrés en Grèce, puis pique-assiette de comédie, il n'a désigné que tard l'organisme vivant d'un autre ; c'est le sens biologique qui est la métaphore.
  childExample: La puce est un parasite qui vit sur le chien et boit son sang.
  example: Le ténia est un parasite de l'intestin humain.
  otherSenses:
    - { minLevel: 3, text: "Personne qui vit sans rien faire, aux frais des autres." }
    - { minLevel: 3, text: "Au pluriel, bruits qui troublent la réception d'un signal de radio." }
  plainEtymology: Vient d'un mot grec qui veut dire « celui qui mange à côté d'un autre ».
  etymology: Par le latin parasitus, du grec παράσιτος, de παρά, « auprès de », et σῖτος, « nourriture ».
  etymons: [{ dictId: latin, headword: parasitus, meaning: pique-assiette }, { dictId: greek, headword: παράσιτος, meaning: convive }, { dictId: greek, headword: σῖτος, meaning: nourriture }]
  family: [parasiter, parasitaire, parasitisme]
- headword: parcimonie
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: La façon de donner très peu à la fois, comme un seul bonbon par semaine.
    2: Habitude de dépenser ou de donner le moins possible.
    3: Épargne minutieuse, qui s'attache aux plus petites quantités.
    4: Retenue dans la dépense ou le don, dictée par la rareté ou par une certaine mesquinerie.
    5: Économie poussée jusqu'au détail, qu'il s'agisse d'argent ou d'éloges. L'« avarice » est une passion d'amasser ; elle n'est qu'une manière de mesurer.
    6: Économie de moyens ; en phylogénétique, critère qui fait préférer l'arbre supposant le plus petit nombre de changements évolutifs.
    7: Vertu d'épargne chez les anciens Romains, elle s'est dépréciée dans les mœurs, mais demeure un idéal en théorie de la connaissance, sous la figure du rasoir d'Ockham.
  childExample: Il reste peu d'eau dans la gourde, buvons avec parcimonie.
  example: Ce professeur distribuait les compliments avec parcimonie, un ou deux par an.
  plainEtymology: Vient d'un mot latin qui veut dire « épargne ».
  etymology: Du latin parsimonia, aussi écrit parcimonia, « épargne », de parcere, « épargner ».
  etymons: [{ dictId: latin, headword: parsimonia, meaning: épargne }, { dictId: latin, headword: parcere, meaning: épargner }]
  synonyms: [économie, épargne]
  family: [parcimonieux, parcimonieusement]
- headword: parcourir
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Aller d'un bout à l'autre d'un endroit, comme quand on traverse toute la forêt.
    2: Traverser un lieu en tous sens, ou faire un certain trajet.
    3: Se déplacer dans toute l'étendue d'un espace ou couvrir une distance déterminée.
    4: Passer successivement par les divers points d'un lieu, pour le connaître ou y chercher quelque chose.
    5: Couvrir une étendue, par les pas ou par le regard. « Traverser » ne vise que l'autre bord ; ce verbe s'intéresse à tout l'intervalle.
    6: Passer par tous les points d'un ensemble ; en algorithmique, visiter chaque sommet d'un graphe selon un ordre donné, en largeur ou en profondeur.
    7: Le modèle latin unissait l'idée d'aller jusqu'au bout et celle de courir ; d'où un verbe exhaustif quand il s'agit d'un pays, superficiel quand il s'agit d'un livre.
  childExample: Il nous reste deux kilomètres à parcourir avant d'arriver.
  example: La lumière met environ huit minutes à parcourir la distance du Soleil à la Terre.
  otherSenses:
    - { minLevel: 3, text: "Lire rapidement, sans s'arrêter aux détails." }
  plainEtymology: Vient d'un mot latin qui veut dire « courir à travers ».
  etymology: Adaptation, d'après courir, du latin percurrere, « courir à travers ».
  etymons: [{ dictId: latin, headword: percurrere, meaning: courir à travers }]
  synonyms: [sillonner, arpenter, traverser]
  childSynonyms: [traverser]
  family: [parcours, courir]
- headword: paresse
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🦥
  levels:
    1: L'envie de ne rien faire, quand on reste au lit au lieu de ranger.
    2: Défaut d'une personne qui n'aime pas faire d'efforts.
    3: Tendance à éviter le travail et à se complaire dans l'inaction.
    4: Répugnance à l'effort, physique ou intellectuel, condamnée comme un vice ou goûtée comme un plaisir.
    5: Goût de l'inaction et, par analogie, lenteur d'un organe. La « fatigue » ôte le pouvoir d'agir ; elle n'en ôte que le vouloir.
    6: Aversion pour l'effort ; dans la liste des péchés capitaux, elle a pris la place de l'acédie, dégoût des choses spirituelles qui guettait les moines.
    7: Ce refus de l'effort, où La Rochefoucauld voyait une passion secrète et toute-puissante, est revendiqué comme un droit par Paul Lafargue contre le culte du travail.
  childExample: Par paresse, Jules reste couché au lieu de faire ses devoirs.
  example: Doué mais ennemi de l'effort, il a gâché son talent par paresse.
  plainEtymology: Vient d'un mot latin de la famille de « lent ».
  etymology: Du latin pigritia, de piger, « lent, indolent ».
  etymons: [{ dictId: latin, headword: pigritia, meaning: paresse }, { dictId: latin, headword: piger, meaning: indolent }]
  synonyms: [fainéantise, indolence, flemme]
  childSynonyms: [flemme]
  family: [paresseux, paresser, paresseusement]
- headword: parfum
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Une bonne odeur, comme celle de la rose.
    2: Odeur agréable qui se dégage d'une fleur, d'un fruit ou d'un plat.
    3: Odeur agréable et pénétrante, d'origine naturelle ou artificielle.
    4: Émanation qui charme l'odorat et a le pouvoir de réveiller les souvenirs.
    5: Senteur plaisante et, au figuré, impression diffuse, fût-elle de scandale. « Odeur » est neutre ; « arôme » se dit surtout de ce qui se goûte.
    6: Pour les créateurs de senteurs, composition odorante qui se déploie en notes de tête, de cœur et de fond, selon la volatilité des matières.
    7: D'abord fumée des aromates que l'on brûle, le mot s'est étendu à toute odeur suave ; Baudelaire en fait le véhicule des correspondances et de la mémoire.
  childExample: Approche ton nez pour sentir le parfum de cette rose.
  example: Le parfum du jasmin embaumait toute la terrasse.
  otherSenses:
    - { minLevel: 1, text: "Liquide que l'on met sur sa peau pour sentir bon." }
    - { minLevel: 1, text: "Goût d'une glace, d'un yaourt ou d'un bonbon." }
  plainEtymology: Vient de la famille de « fumée », car on brûlait des plantes pour leur bonne odeur.
  etymology: Tiré de parfumer, emprunt à une langue romane qui remonte au latin fumare, « fumer ».
  etymons: [{ dictId: latin, headword: fumare, meaning: fumer }]
  synonyms: [senteur, arôme, fragrance]
  childSynonyms: [odeur]
  family: [parfumer, parfumerie, parfumeur]
- headword: parlement
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Les personnes choisies pour discuter et voter les lois d'un pays, réunies dans une grande salle.
    2: Ensemble des représentants qui votent les lois, comme les députés et les sénateurs.
    3: Assemblée ou ensemble d'assemblées qui exerce le pouvoir législatif.
    4: Institution où les représentants de la nation débattent publiquement, consentent à l'impôt et contrôlent le gouvernement.
    5: Organe délibérant d'un État, à une ou deux chambres. En France, le terme ne se réduit pas à l'« Assemblée nationale » et comprend aussi le Sénat.
    6: En droit constitutionnel, organe qui vote la loi, contrôle le gouvernement et évalue les politiques publiques, selon l'article 24 de la Constitution de 1958.
    7: D'abord simple entretien, le mot a nommé en France des cours de justice et en Angleterre l'assemblée législative ; c'est le sens anglais qui a fini par prévaloir.
  childExample: Dans ce pays, les lois sont votées par le parlement.
  example: Les deux chambres du parlement ont adopté le texte en termes identiques.
  otherSenses:
    - { minLevel: 4, text: "Sous l'Ancien Régime, cour souveraine de justice, qui enregistrait les édits du roi." }
  plainEtymology: Vient du verbe « parler », car c'est un lieu où l'on discute.
  etymology: Dérivé de parler, qui remonte au latin chrétien parabola, « parabole, parole » ; le sens politique moderne vient de l'anglais.
  etymons: [{ dictId: latin, headword: parabola, meaning: parabole }]
  synonyms: [assemblée, corps législatif]
  family: [parlementaire, parlementer, parlementarisme, parler]
- headword: parodie
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Une imitation pour rire, comme une chanson connue dont on change les paroles.
    2: Imitation amusante d'un film, d'une chanson ou d'un livre.
    3: Imitation comique d'une œuvre sérieuse, dont on grossit ou détourne les traits.
    4: Détournement moqueur d'un modèle que le public doit reconnaître, et qui tient souvent aussi de l'hommage.
    5: Reprise burlesque d'une œuvre et, au figuré, contrefaçon grossière. À l'inverse du « plagiat », elle exige que l'emprunt soit aperçu.
    6: Dans la classification de Genette, transformation ludique d'un texte singulier, distincte du pastiche, qui imite un style, et du travestissement, qui dégrade un sujet noble.
    7: Ce « chant à côté », déjà mentionné par Aristote, détourne un modèle pour en rire ; les formalistes russes y ont vu un moteur de l'évolution littéraire, qui liquide les procédés usés.
  childExample: Dans cette parodie de Cendrillon, la princesse perd une vieille chaussette.
  example: Don Quichotte est d'abord une parodie des romans de chevalerie.
  otherSenses:
    - { minLevel: 4, text: "Imitation grossière et trompeuse, par exemple d'un procès ou d'une élection." }
  plainEtymology: Vient d'un mot grec qui veut dire « chant à côté ».
  etymology: Du grec παρῳδία, de παρά, « à côté », et ᾠδή, « chant ».
  etymons: [{ dictId: greek, headword: παρῳδία, meaning: imitation burlesque }, { dictId: greek, headword: ᾠδή, meaning: chant }]
  synonyms: [caricature, imitation]
  family: [parodier, parodique, parodiste]
- headword: paronomase
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Un jeu qui met ensemble des mots presque pareils, comme « poisson » et « poison ».
    2: Façon de rapprocher dans une phrase des mots qui sonnent presque de la même manière.
    3: Figure de style associant des mots de sonorités voisines mais de sens différents.
    4: Rapprochement de mots presque identiques à l'oreille, qui rend une formule mémorable et lui donne un air d'évidence.
    5: Emploi conjoint de paronymes. L'« allitération » ne répète qu'un son, l'« antanaclase » reprend le même mot ; elle joue sur un écart minime.
    6: En poétique, ressemblance phonique qui suggère une parenté de sens ; Jakobson en a montré l'efficacité sur le slogan électoral « I like Ike ».
    7: Ce jeu sur des mots voisins, l'adnominatio des Latins, fut prisé des prédicateurs et dédaigné par le goût classique, avant que Leiris n'en fasse un moyen d'exploration poétique.
  childExample: « Qui se ressemble s'assemble » est une paronomase, car les deux verbes sonnent presque pareil.
  example: L'adage italien « traduttore, traditore » repose sur une paronomase.
  plainEtymology: Vient de deux mots grecs qui veulent dire « à côté » et « nom ».
  etymology: Par le latin paronomasia, du grec παρονομασία, de παρά, « à côté », et ὄνομα, « nom ».
  etymons: [{ dictId: latin, headword: paronomasia, meaning: jeu de mots }, { dictId: greek, headword: παρονομασία, meaning: jeu de mots }, { dictId: greek, headword: ὄνομα, meaning: nom }]
  family: [paronyme, paronymie]
- headword: paroxysme
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  levels:
    1: Le moment le plus fort, comme quand l'orage gronde juste au-dessus de la maison.
    2: Moment où une douleur, une émotion ou un phénomène est le plus violent.
    3: Plus haut degré d'intensité d'une sensation, d'un sentiment ou d'une crise.
    4: Point de tension extrême, trop violent pour pouvoir durer.
    5: Phase la plus aiguë d'un mal ou d'une passion. L'« apogée » couronne une réussite ; lui marque une intensité proche de la rupture.
    6: En médecine, période où les symptômes atteignent leur maximum ; les volcanologues nomment de même la phase la plus violente d'une éruption.
    7: Terme hippocratique désignant le redoublement d'une fièvre, il a perdu l'idée d'accès périodique en passant aux passions, pour ne garder que celle de degré extrême.
  childExample: La colère de l'ogre atteint son paroxysme, jamais il n'a crié si fort.
  example: Pendant les tirs au but, la tension fut portée à son paroxysme.
  plainEtymology: Vient d'un mot grec de la famille de « aigu, pointu ».
  etymology: Du grec παροξυσμός, « irritation, accès d'une maladie », qui remonte à ὀξύς, « aigu ».
  etymons: [{ dictId: greek, headword: παροξυσμός, meaning: irritation }, { dictId: greek, headword: ὀξύς, meaning: aigu }]
  synonyms: [comble, summum, maximum]
  childSynonyms: [maximum]
  family: [paroxystique]
- headword: passager
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Une personne qui voyage en voiture, en bateau ou en avion sans conduire.
    2: Personne transportée dans un véhicule qu'elle ne conduit pas.
    3: Personne qui emprunte un moyen de transport sans faire partie de l'équipage.
    4: Celui qui se trouve à bord le temps d'un trajet et s'en remet à d'autres pour la route.
    5: Personne transportée, surtout par mer, par air ou en voiture ; le chemin de fer dit plutôt « voyageur », mot qui n'implique aucun véhicule.
    6: Personne prise à bord ; dit clandestin, il figure en économie, depuis Mancur Olson notamment, celui qui profite d'un bien collectif sans en payer le coût.
    7: Le nom a désigné le passeur avant celui que l'on transporte ; l'adjectif, dit des oiseaux migrateurs, a glissé de l'espace au temps pour qualifier ce qui ne dure pas.
  childExample: Dans l'avion, chaque passager attache sa ceinture.
  example: L'équipage a découvert un passager clandestin dans la cale.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 2, text: "Qui ne dure pas longtemps." }
  plainEtymology: Vient de « passage », de la famille de « passer ».
  etymology: Dérivé de passage, de passer, qui remonte au latin passus, « pas ».
  etymons: [{ dictId: latin, headword: passus, meaning: pas }]
  synonyms: [voyageur]
  family: [passage, passer, passagèrement]
  forms: [passagère]
- headword: passion
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Ce que tu aimes tellement que tu voudrais en faire tout le temps, comme le dessin.
    2: Goût ou amour très fort pour une activité ou pour une personne.
    3: Attachement intense et durable, qui occupe l'esprit plus que tout le reste.
    4: Inclination exclusive, capable de dominer la raison, où l'on voit tour à tour un esclavage et une source d'énergie.
    5: Penchant devenu dominant. L'« émotion » est un choc bref, le « sentiment » reste mesuré ; elle joint la durée à la violence.
    6: En philosophie classique, tout état que l'âme subit du fait du corps ; Descartes en compte six primitives, de l'admiration à la tristesse.
    7: Souffrance du Christ, puis affection subie par l'âme, elle devient un élan valorisé à partir des Lumières ; pour Hegel, rien de grand ne s'accomplit sans elle.
  childExample: Nina ne parle que de chevaux, c'est sa grande passion.
  example: Il nourrit pour l'opéra une passion dévorante.
  otherSenses:
    - { minLevel: 4, text: "Ardeur ou parti pris qui trouble le jugement." }
    - { minLevel: 4, text: "Avec une majuscule, les souffrances et la mort du Christ." }
  plainEtymology: Vient d'un mot latin qui veut dire « souffrance ».
  etymology: Du latin passio, « souffrance », de pati, « subir ».
  etymons: [{ dictId: latin, headword: passio, meaning: souffrance }, { dictId: latin, headword: pati, meaning: subir }]
  synonyms: [amour, ferveur, engouement]
  family: [passionner, passionnant, passionnel, passionnément]
- headword: pastiche
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: Une histoire ou un dessin que l'on invente en faisant comme un artiste connu.
    2: Œuvre faite à la manière d'un écrivain ou d'un artiste.
    3: Œuvre qui imite le style d'un auteur, par jeu ou par exercice.
    4: Imitation avouée d'une manière, qui suppose une connaissance intime du modèle et mêle l'hommage au sourire.
    5: Reprise d'un style sur un sujet nouveau. La « copie » reproduit une œuvre, le « faux » cherche à tromper ; lui invente et se déclare.
    6: Imitation stylistique que la théorie littéraire tient pour une critique en acte ; Proust, racontant l'affaire Lemoine comme Balzac ou Flaubert, y cherchait à se délivrer de leur influence.
    7: Du « pâté » italien, le mot passe aux tableaux imités et aux opéras faits d'airs empruntés, puis aux lettres ; l'idée de mélange y cède à celle d'imitation.
  childExample: Nous avons écrit un pastiche de La Fontaine, une fable tout à fait à sa manière.
  example: Ce pastiche de Flaubert est si fidèle qu'on le croirait de sa plume.
  plainEtymology: Vient d'un mot italien qui veut dire « pâté ».
  etymology: De l'italien pasticcio, « pâté, mélange », qui remonte au bas latin pasta, « pâte ».
  etymons: [{ dictId: latin, headword: pasta, meaning: pâte }]
  synonyms: [imitation]
  family: [pasticher, pasticheur]
- headword: pathétique
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Si triste qu'on a envie de pleurer, comme l'appel d'un chiot abandonné.
    2: Qui touche très fort et fait ressentir de la pitié.
    3: Qui émeut vivement par le spectacle ou l'expression de la souffrance.
    4: Qui cherche ou parvient à arracher des larmes, en exposant une douleur sans défense.
    5: Propre à exciter la compassion. Le « tragique » suppose une fatalité, le « dramatique » une issue incertaine ; ici, la souffrance visible suffit.
    6: En analyse littéraire, qualifie le registre qui vise l'attendrissement, par l'exclamation, l'apostrophe et le tableau de victimes innocentes, comme dans le drame bourgeois.
    7: Il disait en rhétorique ce qui remue toute passion, puis s'est restreint à la pitié ; sous l'influence de l'anglais, il en vient à signifier « lamentable ».
  childExample: Le chiot abandonné pousse un cri pathétique qui nous serre le cœur.
  example: La mère de l'otage a lancé un appel pathétique, qui a ému le pays aux larmes.
  otherSenses:
    - { minLevel: 3, text: "Dans un emploi courant mais critiqué, si mauvais ou ridicule que cela fait pitié." }
  plainEtymology: Vient d'un mot grec de la famille de « souffrance ».
  etymology: Par le bas latin patheticus, du grec παθητικός, « émouvant », de πάθος, « ce qu'on éprouve ».
  etymons: [{ dictId: latin, headword: patheticus, meaning: émouvant }, { dictId: greek, headword: παθητικός, meaning: émouvant }, { dictId: greek, headword: πάθος, meaning: ce qu'on éprouve }]
  synonyms: [poignant, bouleversant, déchirant, émouvant]
  childSynonyms: [émouvant]
  family: [pathos, pathétiquement, pathétisme]
- headword: pathos
  partOfSpeech: noun
  gender: masculine
  minLevel: 7
  levels:
    1: Tout ce qu'on met dans une histoire pour faire pleurer, comme des sanglots et une musique triste.
    2: Façon de parler qui cherche à émouvoir, souvent en exagérant.
    3: Recours appuyé à l'émotion dans un discours ou une œuvre.
    4: Émotion sollicitée avec tant d'insistance qu'elle paraît fausse ou déplacée.
    5: Appel aux sentiments, le plus souvent jugé outré. Le « pathétique » touche réellement ; ici, l'on voit surtout les moyens employés pour toucher.
    6: En rhétorique, moyen de persuasion fondé sur les passions de l'auditoire, qu'Aristote place à côté de l'ethos de l'orateur et du logos.
    7: Le grec nommait tout ce qu'on subit ; ce terme d'école pour l'art d'émouvoir, déjà prêté aux pédants par Molière, en est venu à désigner l'emphase larmoyante.
  childExample: Avec ses violons et ses sanglots sans fin, ce film est plein de pathos.
  example: Elle raconte son deuil sobrement, sans jamais verser dans le pathos.
  plainEtymology: C'est un mot grec qui veut dire « souffrance, émotion ».
  etymology: Emprunt au grec πάθος, « ce qu'on éprouve », apparenté à πάσχω, « subir ».
  etymons: [{ dictId: greek, headword: πάθος, meaning: ce qu'on éprouve }, { dictId: greek, headword: πάσχω, meaning: subir }]
  synonyms: [emphase, grandiloquence]
  family: [pathétique, empathie, apathie]
- headword: patience
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Savoir attendre sans s'énerver, comme le pêcheur au bord de l'eau.
    2: Qualité de celui qui reste calme quand il faut attendre ou recommencer.
    3: Aptitude à supporter avec calme l'attente, les difficultés ou les défauts d'autrui.
    4: Maîtrise de soi qui accepte la lenteur des choses sans renoncer à son but.
    5: Capacité d'endurer et de persévérer. La « résignation » a cessé d'espérer ; elle compte au contraire sur le temps.
    6: En théologie morale, vertu que Thomas d'Aquin rattache à la force, et qui empêche la tristesse causée par les maux d'abattre la raison.
    7: D'abord courage de souffrir, celui de Job et des martyrs, elle s'est affaiblie en art d'attendre ; le « patient » du médecin garde le sens premier.
  childExample: Un peu de patience, le gâteau sera cuit dans dix minutes !
  example: Après deux heures d'attente, les voyageurs commençaient à perdre patience.
  otherSenses:
    - { minLevel: 4, text: "Jeu de cartes auquel on joue seul, aussi appelé réussite." }
  plainEtymology: Vient d'un mot latin de la famille de « supporter ».
  etymology: Du latin patientia, « endurance », de pati, « supporter ».
  etymons: [{ dictId: latin, headword: patientia, meaning: endurance }, { dictId: latin, headword: pati, meaning: supporter }]
  synonyms: [calme, persévérance, longanimité]
  childSynonyms: [calme]
  family: [patient, patienter, patiemment, impatience]
- headword: patrie
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Le pays où l'on est né, ou celui où l'on se sent chez soi.
    2: Pays auquel on appartient et auquel on est attaché.
    3: Pays d'origine ou d'adoption, considéré comme une communauté dont on est membre.
    4: Terre et héritage envers lesquels on se sent des devoirs, parfois jusqu'au sacrifice.
    5: Pays en tant qu'objet d'attachement ; par extension, berceau d'un art ou d'une idée. « Pays » est géographique, « nation » politique ; ce mot est affectif.
    6: Communauté à laquelle on se doit ; Cicéron en reconnaît deux à chaque citoyen des municipes, l'une de naissance, l'autre de droit, qui est Rome.
    7: Terre des pères, elle entre en français à la Renaissance ; les Lumières la lient à la liberté, et la Révolution, la déclarant en danger, en fait un appel aux armes.
  childExample: Après vingt ans loin de son pays, Ulysse retrouve enfin sa patrie.
  example: Le monument porte les noms des soldats morts pour la patrie.
  plainEtymology: Vient d'un mot latin qui veut dire « le pays des pères ».
  etymology: Du latin patria, « terre des ancêtres », de pater, « père ».
  etymons: [{ dictId: latin, headword: patria, meaning: terre des ancêtres }, { dictId: latin, headword: pater, meaning: père }]
  synonyms: [pays, nation]
  family: [patriote, patriotisme, compatriote, expatrier, rapatrier]
- headword: patrimoine
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Les trésors laissés par ceux qui ont vécu avant nous, comme les châteaux et les chansons.
    2: Ensemble des richesses reçues du passé, que l'on garde pour les transmettre.
    3: Ensemble des biens hérités par une famille ou par une collectivité.
    4: Héritage matériel ou culturel dont on se sent dépositaire plutôt que propriétaire.
    5: Biens venus des ancêtres et, par extension, richesses communes à préserver. « Héritage » regarde vers celui qui lègue ; ce mot, aussi vers ceux qui recevront.
    6: En droit civil, ensemble des biens et des dettes d'une personne, formant une universalité où l'actif répond du passif, selon la théorie d'Aubry et Rau.
    7: Du bien paternel, la notion s'est élargie aux monuments de la nation, puis, avec la convention de l'Unesco de 1972, à l'héritage culturel et naturel de l'humanité.
  childExample: Ce vieux moulin fait partie du patrimoine de notre village.
  example: Le Mont-Saint-Michel est inscrit au patrimoine mondial de l'Unesco.
  otherSenses:
    - { minLevel: 4, text: "Ensemble de ce que possède une personne." }
    - { minLevel: 4, text: "Le « patrimoine génétique » est l'ensemble des gènes d'un individu." }
  plainEtymology: Vient d'un mot latin qui veut dire « ce qu'on reçoit de son père ».
  etymology: Du latin patrimonium, « bien de famille », de pater, « père ».
  etymons: [{ dictId: latin, headword: patrimonium, meaning: bien de famille }, { dictId: latin, headword: pater, meaning: père }]
  synonyms: [héritage, legs]
  family: [patrimonial, patrimonialisation]
- headword: paysage
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🏞️
  levels:
    1: Tout ce que tu vois dehors en regardant au loin, les champs, les collines, les maisons.
    2: Étendue de pays que l'on découvre d'un seul regard.
    3: Aspect d'ensemble d'un territoire, tel qu'il s'offre à un observateur.
    4: Portion d'espace que le regard compose comme un tableau et colore de ses émotions.
    5: Étendue vue d'un point donné ; au figuré, configuration d'un domaine. L'« environnement » existe sans témoin, tandis qu'il suppose un spectateur.
    6: En géographie, physionomie d'un espace résultant du milieu et du travail des sociétés ; bocage et champs ouverts se lisent ainsi comme des archives agraires.
    7: Le mot apparaît au XVIe siècle chez les peintres, pour le tableau comme pour l'étendue représentée ; d'où la thèse d'Alain Roger, selon qui l'art nous apprend à voir le pays.
  childExample: Par la fenêtre du train, je regarde défiler le paysage.
  example: Du sommet, on découvre un paysage de lacs et de forêts.
  otherSenses:
    - { minLevel: 2, text: "Tableau ou dessin qui représente la nature." }
    - { minLevel: 4, text: "Aspect général d'un domaine, par exemple politique ou audiovisuel." }
  plainEtymology: Vient du mot « pays ».
  etymology: Dérivé de pays, qui remonte au latin pagus, « canton rural ».
  etymons: [{ dictId: latin, headword: pagus, meaning: canton rural }]
  synonyms: [panorama, vue, site]
  family: [pays, paysagiste, paysager]
- headword: paysan
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 🧑‍🌾
  levels:
    1: Une personne qui vit à la campagne, cultive les champs et élève des animaux.
    2: Personne qui vit du travail de la terre.
    3: Habitant de la campagne qui tire ses ressources de la culture et de l'élevage.
    4: Travailleur de la terre attaché à un terroir ; longtemps dédaigneux, le nom est aujourd'hui revendiqué avec fierté.
    5: Celui qui vit de la terre. « Agriculteur » nomme une profession, « exploitant » un statut économique ; ce mot, une condition et un mode de vie.
    6: En sociologie rurale, cultivateur d'une économie familiale insérée dans un village d'interconnaissance ; Henri Mendras annonça en 1967 la fin de cette figure en France.
    7: D'abord simple habitant d'un pays, il a relayé « vilain » pour nommer l'homme des champs, tour à tour méprisé comme rustre et exalté comme gardien des traditions.
  childExample: Le paysan laboure son champ avant de semer le blé.
  example: Au Moyen Âge, le paysan devait au seigneur une part de sa récolte.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 3, text: "Qui concerne les gens de la terre et leur façon de vivre." }
  plainEtymology: Vient de « pays » ; c'était l'habitant du pays.
  etymology: De l'ancien français païsant, dérivé de pays, qui remonte au latin pagus, « canton rural ».
  etymons: [{ dictId: latin, headword: pagus, meaning: canton rural }]
  synonyms: [agriculteur, cultivateur, fermier]
  family: [pays, paysannerie]
  forms: [paysanne]
- headword: pédant
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qui emploie des mots compliqués pour montrer qu'il sait tout.
    2: Qui étale ce qu'il sait d'une façon agaçante.
    3: Qui fait parade de son savoir, sur un ton de donneur de leçons.
    4: Qui exhibe hors de propos une science livresque, avec plus de mémoire que de jugement.
    5: Vaniteux de son savoir. L'« érudit » peut rester discret, le « cuistre » ajoute la grossièreté ; lui manque surtout d'à-propos.
    6: Qui affiche sa science ; substantivé, le mot nomme un type comique farci de latin, du Docteur italien au Vadius de Molière, repoussoir de l'honnête homme.
    7: Il désignait simplement le maître d'école ; dès Montaigne, la critique du savoir mal digéré en fait le nom d'un travers, l'étalage de la science.
  childExample: D'un ton pédant, Victor corrige tout le monde pour montrer qu'il sait tout.
  example: Au risque de paraître pédant, il truffait sa conversation de citations latines.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 5, text: "Personne qui fait étalage de son savoir." }
  plainEtymology: Vient d'un mot italien qui voulait dire « maître d'école ».
  etymology: De l'italien pedante, « maître d'école », dont l'origine est discutée.
  synonyms: [cuistre, doctoral, pontifiant]
  childSynonyms: [prétentieux]
  family: [pédanterie, pédantisme, pédantesque]
  forms: [pédante]
- headword: péninsule
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Un grand morceau de terre avec la mer presque tout autour, comme l'Italie.
    2: Grande région entourée par la mer de tous les côtés sauf un.
    3: Vaste avancée de terre dans la mer, rattachée à un continent.
    4: Territoire que la mer cerne presque entièrement, ce qui l'isole de ses voisins tout en l'ouvrant sur le large.
    5: Grande terre presque entourée d'eau ; la « presqu'île » est plus petite et tient souvent par un isthme. Avec une majuscule, le mot désigne l'Espagne et le Portugal.
    6: Saillie continentale bordée de mers ; la biogéographie y observe parfois une diminution du nombre des espèces de la base vers la pointe.
    7: Ce latinisme et son calque « presqu'île » disent exactement la même chose ; l'usage les a répartis selon la taille, gradation dont joue la tirade du nez de Cyrano.
  childExample: L'Italie est une péninsule en forme de botte.
  example: L'Espagne et le Portugal occupent l'essentiel de la péninsule Ibérique.
  plainEtymology: Vient de deux mots latins qui veulent dire « presque » et « île ».
  etymology: Du latin paeninsula, de paene, « presque », et insula, « île ».
  etymons: [{ dictId: latin, headword: paeninsula, meaning: presqu'île }, { dictId: latin, headword: paene, meaning: presque }, { dictId: latin, headword: insula, meaning: île }]
  synonyms: [presqu'île]
  family: [péninsulaire, insulaire]
- headword: pénombre
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Quand il fait presque noir, comme dans une chambre éclairée par une veilleuse.
    2: Lumière très faible, dans laquelle on devine à peine les choses.
    3: État d'un lieu faiblement éclairé, entre le jour et l'obscurité.
    4: Clarté atténuée qui estompe les contours et invite au repos ou à la confidence.
    5: Demi-obscurité et, au figuré, situation effacée. Le « clair-obscur » oppose vivement lumière et noir ; elle les mêle uniformément.
    6: En optique, zone qui ne reçoit qu'une partie des rayons d'une source étendue ; l'observateur placé dans celle de la Lune voit une éclipse partielle de Soleil.
    7: Création du latin des astronomes, attribuée à Kepler, cette « presque ombre » a quitté la théorie des éclipses pour désigner, au XIXe siècle, le demi-jour des intérieurs.
  childExample: Les volets sont presque fermés et je devine mes jouets dans la pénombre.
  example: Une seule bougie brûlait, laissant le fond de l'église dans la pénombre.
  plainEtymology: Vient de deux mots latins qui veulent dire « presque » et « ombre ».
  etymology: Formé sur le latin paene, « presque », et umbra, « ombre ».
  etymons: [{ dictId: latin, headword: umbra, meaning: ombre }, { dictId: latin, headword: paene, meaning: presque }]
  synonyms: [demi-jour, demi-obscurité]
  family: [ombre, ombrage]
- headword: pénurie
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Quand il n'y a plus assez d'une chose pour tout le monde, comme l'eau pendant une sécheresse.
    2: Manque important d'une chose dont on a besoin.
    3: Insuffisance d'un produit ou d'une ressource nécessaires à une population.
    4: Manque collectif, qui se traduit par des files d'attente et que la peur de manquer aggrave.
    5: Défaut de ce qui est nécessaire, biens ou personnes. La « disette » ne concerne que les vivres ; la « rareté » n'implique pas qu'un besoin reste insatisfait.
    6: En économie, excès de la demande sur l'offre au prix en vigueur ; János Kornai y a vu le trait chronique des systèmes planifiés.
    7: Le mot a aussi désigné la pauvreté d'un particulier ; les guerres et le rationnement du XXe siècle ont fixé son sens de défaut d'approvisionnement général.
  childExample: Il n'a pas plu depuis des mois et le village souffre d'une pénurie d'eau.
  example: Le blocage des raffineries fait craindre une pénurie de carburant.
  plainEtymology: Vient d'un mot latin qui veut dire « manque ».
  etymology: Du latin penuria, « manque de vivres, disette ».
  etymons: [{ dictId: latin, headword: penuria, meaning: manque }]
  synonyms: [manque, insuffisance, carence]
  childSynonyms: [manque]
- headword: péremptoire
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Dit d'un ton qui interdit de répondre, comme « c'est comme ça, un point c'est tout ! ».
    2: Qui n'accepte aucune discussion.
    3: Qui exclut toute réplique ; se dit d'un ton, d'un argument ou d'une personne.
    4: Qui tranche avec une assurance telle qu'elle semble dispenser de preuves.
    5: Sans réplique, soit par sa force, s'il s'agit d'une raison, soit par son arrogance, s'il s'agit d'un ton. « Catégorique » dit seulement la netteté.
    6: Qui met fin au débat ; dans la procédure romaine et ancienne, se dit de l'exception qui anéantit l'action, par opposition à la dilatoire, qui la retarde.
    7: Du latin « qui tue », le droit a tiré « qui éteint le procès » ; passé de la preuve décisive au ton tranchant, l'adjectif est devenu un reproche.
  childExample: « On ne discute pas ! » déclare la reine d'un ton péremptoire.
  example: Il trancha d'un ton péremptoire, qui n'admettait aucune réplique.
  plainEtymology: Vient d'un mot latin qui veut dire « qui met fin à tout ».
  etymology: Du latin peremptorius, « mortel », puis « définitif », de perimere, « détruire ».
  etymons: [{ dictId: latin, headword: peremptorius, meaning: définitif }, { dictId: latin, headword: perimere, meaning: détruire }]
  synonyms: [catégorique, tranchant, cassant]
  childSynonyms: [autoritaire]
  family: [péremptoirement, péremption, périmer]
- headword: pérenniser
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Faire qu'une chose continue longtemps, comme une fête qu'on décide de refaire chaque année.
    2: Faire en sorte qu'une chose dure.
    3: Rendre durable ou définitif ce qui était provisoire.
    4: Donner à une entreprise fragile les moyens ou le statut qui assureront son avenir.
    5: Installer dans la durée. On « perpétue » ce qui vient du passé ; ce verbe s'applique plutôt à ce qui est récent et encore précaire.
    6: Rendre durable ; en archivistique numérique, garantir qu'un document restera lisible et intègre malgré le vieillissement des supports et des formats.
    7: Longtemps rare et littéraire au sens de rendre éternel, il s'est répandu dans la langue administrative, où il signifie plus modestement reconduire sans terme fixé.
  childExample: Le potager a tant plu que l'école veut le pérenniser et le garder chaque année.
  example: Après deux ans d'expérimentation, la ville a décidé de pérenniser le dispositif.
  plainEtymology: Vient d'un mot latin qui veut dire « qui dure toute l'année ».
  etymology: Dérivé de pérenne, du latin perennis, « durable », formé sur annus, « année ».
  etymons: [{ dictId: latin, headword: perennis, meaning: durable }, { dictId: latin, headword: annus, meaning: année }]
  synonyms: [perpétuer, maintenir]
  childSynonyms: [faire durer]
  family: [pérenne, pérennité, pérennisation]
- headword: pérennité
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Le fait de durer très, très longtemps, comme les pyramides.
    2: Qualité de ce qui continue d'exister au fil des années.
    3: Caractère de ce qui dure toujours ou très longtemps.
    4: Capacité d'une œuvre ou d'une institution à traverser le temps et à survivre à ses fondateurs.
    5: Durée sans terme prévisible. L'« éternité » est hors du temps ; elle se maintient en lui, souvent au prix d'un renouvellement.
    6: Continuité dans la durée ; en hydrologie, propriété d'une source ou d'un cours d'eau qui ne tarit en aucune saison.
    7: L'adjectif latin, dit des eaux qui coulent toute l'année, servit à Horace pour son œuvre plus durable que l'airain ; le nom français garde cette idée de durée victorieuse.
  childExample: On replante des arbres pour assurer la pérennité de la forêt.
  example: Faute de repreneur, la pérennité de cette entreprise centenaire est menacée.
  plainEtymology: Vient d'un mot latin qui veut dire « longue durée ».
  etymology: Du latin perennitas, « durée continue », de perennis, « qui dure toute l'année ».
  etymons: [{ dictId: latin, headword: perennitas, meaning: durée continue }, { dictId: latin, headword: perennis, meaning: durable }]
  synonyms: [permanence, continuité, durabilité]
  childSynonyms: [durée]
  family: [pérenne, pérenniser, pérennisation]
- headword: perfide
  partOfSpeech: adjective
  register: formal
  minLevel: 4
  levels:
    1: Qui fait semblant d'être gentil pour faire du mal, comme la reine qui offre la pomme empoisonnée.
    2: Qui trahit ceux qui lui font confiance.
    3: Qui manque à sa parole ou cherche à nuire sous des dehors aimables.
    4: D'une méchanceté dissimulée, qui se sert de la confiance pour mieux blesser.
    5: Déloyal et, pour les choses, dangereux sans le paraître. L'« hypocrite » veut sembler meilleur qu'il n'est ; lui feint afin de frapper.
    6: Traître à la foi jurée ; dans la tragédie racinienne, c'est l'apostrophe de l'amante délaissée, héritée des plaintes d'Ariane et de Didon.
    7: Le latin désignait celui qui viole la fides, reproche que Rome faisait à Carthage ; la propagande française a attaché de même cette déloyauté au nom d'Albion.
  childExample: Le perfide renard jure d'être l'ami de la poule, mais il veut la croquer.
  example: Sous le compliment se cachait une allusion perfide.
  plainEtymology: Vient d'un mot latin qui veut dire « qui trahit sa parole ».
  etymology: Du latin perfidus, « qui viole sa foi », formé sur fides, « parole donnée ».
  etymons: [{ dictId: latin, headword: perfidus, meaning: qui viole sa foi }, { dictId: latin, headword: fides, meaning: parole donnée }]
  synonyms: [traître, déloyal, fourbe, sournois]
  childSynonyms: [traître]
  family: [perfidie, perfidement]
- headword: performatif
  partOfSpeech: adjective
  minLevel: 7
  levels:
    1: Se dit de mots qui font ce qu'ils disent ; quand tu dis « je promets », la promesse est faite.
    2: Se dit d'une phrase qui accomplit une action du seul fait qu'on la prononce.
    3: Qui réalise l'acte qu'il énonce, comme « je jure » ou « je vous remercie ».
    4: Se dit d'une parole qui change la situation au lieu de la décrire, pourvu que celui qui parle en ait le droit.
    5: Qui accomplit ce qu'il dit. À la différence de l'énoncé « constatif », il n'est ni vrai ni faux, mais réussit ou échoue.
    6: En pragmatique, qualifie l'énoncé qui constitue un acte sous certaines conditions de félicité ; sa forme explicite est à la première personne du présent.
    7: Forgé par Austin pour la parole qui agit, le terme est rapporté par Bourdieu à l'autorité sociale du locuteur, puis étendu par Judith Butler à la production du genre.
  childExample: « Je te promets » est un énoncé performatif, car le dire, c'est déjà le faire.
  example: « Je déclare la séance ouverte » est un énoncé performatif au sens d'Austin.
  plainEtymology: Vient d'un verbe anglais qui veut dire « accomplir ».
  etymology: De l'anglais performative, créé par le philosophe J. L. Austin sur to perform, « accomplir ».
  family: [performativité, performance]
  forms: [performative]
