- headword: toge
  originalName: toga
  category: dailyLife
  minLevel: 1
  child: Le grand tissu de laine dans lequel s'enroule un citoyen romain.
  text: Grande pièce de laine drapée, vêtement officiel du citoyen. Lourde et encombrante, elle symbolise la vie civile et la paix.
  related: [tunique, toge prétexte]

- headword: tunique
  originalName: tunica
  category: dailyLife
  minLevel: 1
  child: La longue chemise que tous les Romains portent chaque jour.
  text: Vêtement de base des deux sexes, sorte de chemise serrée par une ceinture. Celle des sénateurs s'orne de larges bandes de pourpre.
  related: [toge]

- headword: stola
  originalName: stola
  category: dailyLife
  minLevel: 3
  child: La longue robe des Romaines mariées.
  text: Longue robe réservée aux femmes mariées. Portée sur la tunique, elle descend jusqu'aux pieds.
  related: [matrone, palla]

- headword: palla
  originalName: palla
  category: dailyLife
  minLevel: 4
  child: Le grand châle que les Romaines mettent pour sortir.
  text: Manteau rectangulaire dans lequel les femmes se drapent pour sortir. Un pan peut couvrir la tête.
  related: [stola]

- headword: toge prétexte
  originalName: toga praetexta
  category: dailyLife
  minLevel: 3
  child: Le vêtement bordé de pourpre des enfants et des magistrats.
  text: Vêtement blanc bordé de pourpre, porté par les enfants libres et les hauts magistrats. Le garçon le quitte vers seize ans pour la toge virile.
  related: [toge, bulle]

- headword: bulle
  originalName: bulla
  category: dailyLife
  minLevel: 2
  child: Le porte-bonheur rond que les petits Romains ont autour du cou.
  text: Pendentif d'or ou de cuir qui protège l'enfant né libre. Le garçon l'offre aux Lares quand il devient adulte.
  related: [Lares]

- headword: fibule
  originalName: fibula
  category: dailyLife
  minLevel: 2
  child: La broche qui sert à attacher un vêtement.
  text: Agrafe de métal qui ferme un vêtement, à la manière d'une épingle de sûreté. Sa forme aide les archéologues à dater un site.

- headword: caliga
  originalName: caliga
  category: dailyLife
  minLevel: 3
  child: La sandale à clous des soldats romains.
  text: Chaussure du soldat, à lanières de cuir et à semelle cloutée. Caligula lui doit son surnom.
  related: [Caligula]

- headword: domus
  originalName: domus
  category: dailyLife
  minLevel: 2
  child: La belle maison de ville d'une riche famille romaine.
  text: Maison de ville d'une famille aisée. Presque fermée sur la rue, elle s'organise autour de l'atrium et d'un jardin.
  related: [atrium, péristyle, insula]

- headword: insula
  originalName: insula
  category: dailyLife
  minLevel: 2
  child: L'immeuble à étages où s'entassent les habitants de Rome.
  text: Immeuble de plusieurs étages, divisé en logements à louer. Le rez-de-chaussée abrite des boutiques, et les incendies y sont fréquents.
  related: [domus, Ostie]

- headword: villa
  originalName: villa
  category: dailyLife
  minLevel: 2
  child: Une grande maison romaine à la campagne, avec ses champs.
  text: Domaine rural, avec la demeure du maître et les bâtiments agricoles. Le mot désigne aussi une résidence de plaisance.
  related: [domus]

- headword: atrium
  originalName: atrium
  category: dailyLife
  minLevel: 2
  child: La grande pièce d'accueil de la maison, au toit ouvert.
  text: Pièce centrale de la maison, éclairée par une ouverture du toit. Le maître y accueille ses clients le matin.
  related: [domus, impluvium]

- headword: impluvium
  originalName: impluvium
  category: dailyLife
  minLevel: 3
  child: Le bassin qui recueille la pluie au milieu de la maison.
  text: Bassin qui reçoit l'eau de pluie au centre de l'atrium. Il se trouve sous l'ouverture du toit, le compluvium.
  related: [atrium]

- headword: péristyle
  originalName: peristylum
  category: dailyLife
  minLevel: 3
  child: La galerie à colonnes qui entoure le jardin de la maison.
  text: Galerie à colonnes qui entoure une cour ou un jardin intérieur. Les Romains l'ont empruntée aux Grecs.
  related: [domus]

- headword: triclinium
  originalName: triclinium
  category: dailyLife
  minLevel: 3
  child: La salle à manger où l'on dîne allongé.
  text: Salle à manger, meublée de trois lits disposés autour d'une table. Les convives s'y appuient sur le coude gauche.
  related: [cena, domus]

- headword: tablinum
  originalName: tablinum
  category: dailyLife
  minLevel: 4
  child: Le bureau du maître de la maison.
  text: Bureau du maître de maison, ouvert sur l'atrium. On y garde les archives de la famille.
  related: [domus, atrium]

- headword: cubiculum
  originalName: cubiculum
  category: dailyLife
  minLevel: 3
  child: La chambre à coucher d'une maison romaine.
  text: Chambre à coucher, généralement petite et peu meublée. Elle sert aussi aux entretiens privés.
  related: [domus]

- headword: laraire
  originalName: lararium
  category: dailyLife
  minLevel: 3
  child: Le petit autel où la famille prie les dieux de la maison.
  text: Petit sanctuaire domestique, en forme de niche ou de temple. La famille y fait des offrandes aux Lares et aux Pénates.
  related: [Lares, Pénates]

- headword: hypocauste
  originalName: hypocaustum
  category: dailyLife
  minLevel: 3
  child: Le chauffage qui fait passer de l'air chaud sous le sol.
  text: Système de chauffage où l'air chaud circule sous un sol porté par des piles de briques. Il équipe les bains et les riches demeures.
  related: [thermes]

- headword: mosaïque
  originalName: opus musivum
  category: dailyLife
  minLevel: 1
  child: Une image faite de milliers de petits cubes colorés.
  text: Décor de sol ou de mur fait de petits cubes de pierre ou de verre. Ces tesselles sont fixées dans un mortier.
  related: [fresque]

- headword: fresque
  category: dailyLife
  minLevel: 2
  child: Une peinture faite sur un mur encore humide.
  text: Peinture murale exécutée sur un enduit frais, qui fixe les couleurs en séchant. Pompéi en a conservé un grand nombre.
  related: [mosaïque, Pompéi]

- headword: thermes
  originalName: thermae
  category: dailyLife
  minLevel: 1
  child: Les grands bains où les Romains se lavent et retrouvent leurs amis.
  text: Établissement de bains publics, avec ses salles froide, tiède et chaude. On y vient aussi faire du sport, lire et bavarder.
  related: [caldarium, tepidarium, frigidarium, hypocauste]

- headword: caldarium
  originalName: caldarium
  category: dailyLife
  minLevel: 3
  child: La salle du bain chaud.
  text: Salle des bains chauds. Elle est placée près des foyers, qui en chauffent le sol et les murs.
  related: [thermes, hypocauste]

- headword: tepidarium
  originalName: tepidarium
  category: dailyLife
  minLevel: 3
  child: La salle tiède des bains romains.
  text: Salle tiède des bains. Elle ménage une transition entre le chaud et le froid.
  related: [thermes]

- headword: frigidarium
  originalName: frigidarium
  category: dailyLife
  minLevel: 3
  child: La salle du bain froid.
  text: Salle des bains froids, pourvue d'un bassin. On s'y plonge d'ordinaire à la fin du parcours.
  related: [thermes]

- headword: strigile
  originalName: strigilis
  category: dailyLife
  minLevel: 3
  child: Le racloir courbe qui sert à nettoyer la peau.
  text: Racloir de métal recourbé, utilisé au bain et après le sport. Il ôte de la peau l'huile, la sueur et la poussière.
  related: [thermes]

- headword: latrines
  originalName: latrinae
  category: dailyLife
  minLevel: 2
  child: Les toilettes où les Romains s'assoient côte à côte.
  text: Toilettes, souvent collectives, faites d'une banquette percée. Un courant d'eau emporte les déchets vers l'égout.
  related: [Cloaca Maxima]

- headword: aqueduc
  originalName: aquae ductus
  category: dailyLife
  minLevel: 1
  child: Le long canal qui amène l'eau jusqu'à la ville.
  text: Canal en pente douce qui conduit l'eau d'une source à une ville. Surtout souterrain, il franchit les vallées sur des arches.
  related: [pont du Gard, Frontin]

- headword: amphithéâtre
  originalName: amphitheatrum
  category: dailyLife
  minLevel: 1
  child: Le bâtiment ovale où l'on regarde les combats de gladiateurs.
  text: Édifice ovale dont les gradins entourent une arène. On y donne des combats de gladiateurs et des chasses.
  related: [Colisée, gladiateur]

- headword: basilique
  originalName: basilica
  category: dailyLife
  minLevel: 3
  child: La grande salle du forum où l'on rend la justice.
  text: Vaste halle couverte du forum, qui sert de tribunal et de lieu d'affaires. Les premières grandes églises en ont repris le plan.
  related: [Forum romain]

- headword: arc de triomphe
  originalName: arcus triumphalis
  category: dailyLife
  minLevel: 1
  child: Une immense porte de pierre qui rappelle une victoire.
  text: Porte monumentale élevée en l'honneur d'un vainqueur. Elle est ornée de reliefs, d'une inscription et de statues.
  related: [arc de Titus, triomphe]

- headword: voie romaine
  originalName: via
  category: dailyLife
  minLevel: 1
  child: Une route solide et bien droite qui relie les villes de l'Empire.
  text: Route construite pour les armées, les courriers et le commerce. Souvent rectiligne, elle est couverte de gravier ou de dalles.
  related: [voie Appienne, borne milliaire]

- headword: borne milliaire
  originalName: miliarium
  category: dailyLife
  minLevel: 3
  child: La pierre qui indique les distances au bord de la route.
  text: Colonne de pierre qui indique les distances le long d'une route. On en dresse une tous les mille pas, soit environ 1 480 mètres.
  related: [voie romaine]

- headword: cardo
  originalName: cardo
  category: dailyLife
  minLevel: 4
  child: La grande rue qui traverse la ville du nord au sud.
  text: Axe nord-sud d'une ville ou d'un territoire arpenté. Le mot signifie d'abord « gond, pivot ».
  related: [decumanus]

- headword: decumanus
  originalName: decumanus
  category: dailyLife
  minLevel: 4
  child: La grande rue qui traverse la ville d'est en ouest.
  text: Axe est-ouest d'une ville ou d'un territoire arpenté. Le forum se trouve souvent près de son croisement avec le cardo.
  related: [cardo]

- headword: oppidum
  originalName: oppidum
  category: dailyLife
  minLevel: 3
  child: Une ville gauloise fortifiée, souvent perchée sur une colline.
  text: Agglomération fortifiée, souvent établie sur une hauteur. César nomme ainsi les places fortes gauloises, comme Bibracte.
  related: [Jules César, Bibracte]

- headword: gladiateur
  originalName: gladiator
  category: dailyLife
  minLevel: 1
  child: Tout combattant qui affronte un autre homme dans l'arène, pour le spectacle.
  text: Combattant professionnel de l'arène, quel que soit son armement. Esclave, condamné ou volontaire, il peut devenir une vedette.
  related: [rétiaire, mirmillon, Spartacus]

- headword: rétiaire
  originalName: retiarius
  category: dailyLife
  minLevel: 2
  child: Le combattant de l'arène armé d'un filet et d'un trident.
  text: Combattant de l'arène armé d'un filet, d'un trident et d'un poignard. Sans casque, il compte sur son agilité.
  related: [gladiateur]

- headword: mirmillon
  originalName: murmillo
  category: dailyLife
  minLevel: 3
  child: Le combattant de l'arène au grand bouclier, dont le nom évoque un poisson.
  text: Combattant de l'arène à grand bouclier et casque à crête, qui doit son nom à un poisson. Il affronte souvent le thrace.
  related: [gladiateur]

- headword: laniste
  originalName: lanista
  category: dailyLife
  minLevel: 4
  child: Le patron qui achète, entraîne et loue des gladiateurs.
  text: Propriétaire et entraîneur d'une troupe de gladiateurs. Il la loue aux organisateurs de jeux, et son métier est méprisé.
  related: [gladiateur]

- headword: naumachie
  originalName: naumachia
  category: dailyLife
  minLevel: 3
  child: Une bataille de bateaux donnée en spectacle.
  text: Spectacle de combat naval, donné sur un lac ou un bassin. César en offre un à Rome en 46 av. J.-C.
  related: [Jules César]

- headword: aurige
  originalName: auriga
  category: dailyLife
  minLevel: 3
  child: Le conducteur d'un char de course.
  text: "Cocher des courses de chars. Il porte la couleur de son écurie : bleu, vert, rouge ou blanc."
  related: [quadrige, Grand Cirque]

- headword: quadrige
  originalName: quadriga
  category: dailyLife
  minLevel: 3
  child: Un char tiré par quatre chevaux.
  text: Char à deux roues attelé de quatre chevaux de front. Il sert aux courses et aux triomphes.
  related: [aurige, triomphe]

- headword: pantomime
  originalName: pantomimus
  category: dailyLife
  minLevel: 4
  child: Un spectacle où un danseur masqué raconte une histoire sans parler.
  text: Spectacle où un danseur masqué joue seul et sans paroles tous les rôles d'une légende. Un chœur et des musiciens l'accompagnent.

- headword: atellane
  originalName: fabula Atellana
  category: dailyLife
  minLevel: 6
  child: Une petite farce où l'on retrouve toujours les mêmes personnages masqués.
  text: Farce originaire de Campanie, aux personnages fixes et masqués. On y retrouve Maccus le niais et Pappus le vieillard.
  related: [Campanie]

- headword: cena
  originalName: cena
  category: dailyLife
  minLevel: 3
  child: Le grand repas que les Romains prennent en fin de journée.
  text: Repas principal, qui commence dans l'après-midi. Chez les riches, il compte trois services et se prend allongé.
  related: [triclinium]

- headword: garum
  originalName: garum
  category: dailyLife
  minLevel: 2
  child: La sauce de poisson très salée dont raffolent les Romains.
  text: Sauce obtenue en faisant macérer du poisson dans le sel. Elle assaisonne la plupart des recettes d'Apicius.
  related: [Apicius]

- headword: amphore
  originalName: amphora
  category: dailyLife
  minLevel: 1
  child: Le grand vase à deux anses qui transporte le vin ou l'huile.
  text: Vase de terre cuite à deux anses, souvent terminé en pointe. Il sert à transporter le vin, l'huile et les sauces de poisson.
  related: [garum]

- headword: thermopolium
  originalName: thermopolium
  category: dailyLife
  minLevel: 3
  child: Le comptoir où l'on achète un repas chaud dans la rue.
  text: Nom donné aux boutiques qui servent au comptoir plats et boissons. Pompéi en conserve des dizaines, avec leurs jarres encastrées.
  related: [Pompéi]

- headword: sportule
  originalName: sportula
  category: dailyLife
  minLevel: 4
  child: Le petit cadeau qu'un riche Romain donne chaque jour à ses protégés.
  text: Don de nourriture ou d'argent qu'un patron fait à ses clients. Le mot signifie « petit panier ».
  related: [client]

- headword: sesterce
  originalName: sestertius
  category: dailyLife
  minLevel: 1
  child: La monnaie dans laquelle les Romains comptent les prix et les fortunes.
  text: Monnaie valant un quart de denier, unité de compte habituelle des Romains. Sous l'Empire, c'est une grosse pièce de laiton.
  related: [denier, as]

- headword: denier
  originalName: denarius
  category: dailyLife
  minLevel: 3
  child: La pièce d'argent la plus courante chez les Romains.
  text: Principale monnaie d'argent, qui vaut quatre sesterces. Elle est créée vers 211 av. J.-C., pendant la guerre contre Hannibal.
  related: [sesterce, Hannibal]

- headword: as
  originalName: as
  category: dailyLife
  minLevel: 3
  child: La petite pièce de bronze des achats de tous les jours.
  text: Monnaie de bronze qui pesait à l'origine une livre. Sous l'Empire, il en faut quatre pour faire un sesterce.
  related: [sesterce]

- headword: aureus
  originalName: aureus
  category: dailyLife
  minLevel: 4
  child: La pièce d'or des Romains.
  text: Monnaie d'or qui vaut vingt-cinq deniers. Constantin la remplace par le solidus.
  related: [denier, Constantin]

- headword: tablette de cire
  originalName: tabula cerata
  category: dailyLife
  minLevel: 1
  child: La planchette sur laquelle l'écolier écrit, puis efface.
  text: Planchette enduite d'une couche tendre où l'on grave les lettres. Réutilisable, elle sert aux exercices, aux comptes et aux messages.
  related: [stylet]

- headword: stylet
  originalName: stilus
  category: dailyLife
  minLevel: 2
  child: La petite tige pointue pour écrire dans la cire.
  text: Poinçon de métal ou d'os qui sert à écrire dans la cire. Son extrémité plate permet d'effacer.
  related: [tablette de cire]

- headword: volumen
  originalName: volumen
  category: dailyLife
  minLevel: 3
  child: Un livre en forme de rouleau.
  text: Livre formé d'une bande de papyrus enroulée. On le déroule d'une main en l'enroulant de l'autre.
  related: [codex]

- headword: codex
  originalName: codex
  category: dailyLife
  minLevel: 4
  child: Le livre dont on tourne les pages, ancêtre des nôtres.
  text: Livre fait de feuilles pliées et reliées, souvent en parchemin. Il supplante le rouleau vers le IVe siècle.
  related: [volumen]

- headword: chiffres romains
  category: dailyLife
  minLevel: 1
  child: Les lettres I, V ou X, quand elles servent à écrire les nombres.
  text: Notation des nombres par les signes I, V, X, L, C, D et M. Dépourvue de zéro, elle sert encore à numéroter les siècles et les rois.
  related: [abaque]

- headword: abaque
  originalName: abacus
  category: dailyLife
  minLevel: 3
  child: La planche sur laquelle on calcule en déplaçant des cailloux.
  text: Table à compter, sur laquelle on déplace des jetons ou des cailloux. Ces calculi ont donné le mot « calcul ».
  related: [chiffres romains]

- headword: grammaticus
  originalName: grammaticus
  category: dailyLife
  minLevel: 4
  child: Le professeur qui explique les poètes aux élèves sachant déjà lire.
  text: Maître du deuxième degré de l'enseignement, qui explique la langue et les poètes. Il reçoit les élèves vers onze ou douze ans.
  related: [rhéteur]

- headword: rhéteur
  originalName: rhetor
  category: dailyLife
  minLevel: 4
  child: Le professeur qui apprend aux jeunes gens à faire des discours.
  text: Maître d'éloquence, au dernier degré de l'enseignement. Ses élèves s'exercent sur des causes fictives.
  related: [grammaticus, Quintilien]

- headword: pater familias
  originalName: pater familias
  category: dailyLife
  minLevel: 3
  child: L'homme qui commande à toute la famille.
  text: Chef de famille, qui a autorité sur ses descendants et ses esclaves. Il gère les biens et célèbre le culte domestique.
  related: [matrone]

- headword: matrone
  originalName: matrona
  category: dailyLife
  minLevel: 3
  child: Une Romaine mariée, respectée de tous.
  text: Femme mariée de condition libre. Elle dirige la maison et veille sur la première éducation des enfants.
  related: [stola, Cornélie]

- headword: tria nomina
  originalName: tria nomina
  category: dailyLife
  minLevel: 3
  child: Les trois noms que porte un citoyen romain.
  text: Ensemble formé par le prénom, le nom de famille et le surnom du citoyen. Ainsi Cicéron s'appelle-t-il Marcus Tullius Cicero.
  related: [gens, Cicéron]

- headword: osselets
  originalName: tali
  category: dailyLife
  minLevel: 1
  child: Le jeu où l'on lance et rattrape de petits os.
  text: Jeu d'adresse ou de hasard pratiqué avec de petits os de mouton. Le meilleur coup porte le nom de Vénus.
  related: [Vénus]

- headword: lampe à huile
  originalName: lucerna
  category: dailyLife
  minLevel: 1
  child: Le petit objet à mèche qui éclaire la maison.
  text: Petit récipient de terre cuite ou de bronze où brûle une mèche. Souvent moulé en série, il porte des décors variés.

- headword: litière
  originalName: lectica
  category: dailyLife
  minLevel: 2
  child: Un lit à rideaux que des porteurs promènent dans les rues.
  text: Lit couvert, porté sur les épaules par des esclaves. Les riches s'en servent pour circuler en ville.

- headword: glaive
  originalName: gladius
  category: dailyLife
  minLevel: 1
  child: L'épée courte du soldat romain.
  text: Épée courte à double tranchant du légionnaire. Portée à droite, elle frappe surtout de la pointe.
  related: [pilum, scutum]

- headword: pilum
  originalName: pilum
  category: dailyLife
  minLevel: 2
  child: Le lourd javelot que lance le soldat romain.
  text: Javelot lourd du légionnaire, muni d'une longue tige de fer. On le lance juste avant le corps à corps.
  related: [glaive, légion]

- headword: scutum
  originalName: scutum
  category: dailyLife
  minLevel: 3
  child: Le grand bouclier courbé du soldat romain.
  text: Grand bouclier bombé du légionnaire, en bois couvert de cuir. D'abord ovale, il devient rectangulaire au début de l'Empire.
  related: [tortue]

- headword: tortue
  originalName: testudo
  category: dailyLife
  minLevel: 1
  child: Des soldats serrés qui se font un toit avec leurs boucliers.
  text: Formation où les soldats joignent leurs boucliers devant eux et sur leur tête. Elle permet d'approcher d'un rempart sous les projectiles.
  related: [scutum]

- headword: aigle légionnaire
  originalName: aquila
  category: dailyLife
  minLevel: 3
  child: L'oiseau de métal que les soldats suivent au combat.
  text: Enseigne sacrée de chaque légion, depuis Marius. La laisser à l'ennemi est le pire des déshonneurs.
  related: [légion, Marius]

- headword: camp romain
  originalName: castra
  category: dailyLife
  minLevel: 2
  child: La ville de tentes que les soldats entourent d'un fossé.
  text: Installation fortifiée de l'armée, protégée par un fossé et une palissade. Son plan régulier place au centre le quartier du général.
  related: [légion]

- headword: baliste
  originalName: ballista
  category: dailyLife
  minLevel: 3
  child: Une machine de guerre qui lance des pierres ou de grosses flèches.
  text: Machine de guerre qui projette des boulets ou des traits. Elle tire sa force de faisceaux de cordes tordues.
  related: [bélier]

- headword: bélier
  originalName: aries
  category: dailyLife
  minLevel: 2
  child: La grosse poutre qui sert à enfoncer les portes d'une ville.
  text: Poutre à tête de métal qui sert à enfoncer portes et murailles. On la balance sous un abri roulant.
  related: [baliste]

- headword: galère
  originalName: navis longa
  category: dailyLife
  minLevel: 1
  child: Un long bateau de guerre qui avance à la rame.
  text: Navire de guerre à rames, armé d'un éperon. Dans la flotte romaine, les rameurs sont en général des hommes libres.
  related: [Misène]

- headword: sarcophage
  originalName: sarcophagus
  category: dailyLife
  minLevel: 2
  child: Un cercueil de pierre, souvent sculpté.
  text: Cercueil de pierre, souvent orné de reliefs. Il se répand au IIe siècle, quand l'inhumation l'emporte sur la crémation.
  related: [catacombes]

- headword: columbarium
  originalName: columbarium
  category: dailyLife
  minLevel: 5
  child: Un tombeau plein de petites niches pour les cendres des morts.
  text: Tombeau collectif dont les murs sont creusés de niches pour les urnes. Son nom signifie « pigeonnier ».

- headword: cadran solaire
  originalName: solarium
  category: dailyLife
  minLevel: 1
  child: Il donne l'heure grâce à l'ombre d'une tige.
  text: Instrument qui indique l'heure par l'ombre d'une tige. Il divise le jour en douze heures, plus longues en été qu'en hiver.
