- headword: Sénat
  originalName: senatus
  category: institution
  minLevel: 2
  child: Le grand conseil des anciens, qui guide la politique de Rome.
  text: Conseil formé d'anciens magistrats, qui dirige les finances et la diplomatie de la République. Sous l'Empire, il garde plus de prestige que de pouvoir.
  related: [Curie, SPQR]

- headword: consul
  originalName: consul
  category: institution
  minLevel: 3
  child: L'un des deux chefs élus pour diriger Rome pendant un an.
  text: L'un des deux magistrats suprêmes de la République, élus pour un an. Ils commandent l'armée et donnent leur nom à l'année.
  related: [cursus honorum, imperium]

- headword: préteur
  originalName: praetor
  category: institution
  minLevel: 3
  child: Le magistrat qui s'occupe de la justice.
  text: Magistrat chargé d'organiser les procès. Il peut aussi commander une armée ou gouverner une province.
  related: [cursus honorum]

- headword: questeur
  originalName: quaestor
  category: institution
  minLevel: 3
  child: Le magistrat qui s'occupe de l'argent de l'État.
  text: Magistrat chargé du Trésor et des comptes. Sa fonction est le premier degré du cursus honorum.
  related: [cursus honorum]

- headword: édile
  originalName: aedilis
  category: institution
  minLevel: 3
  child: Le magistrat qui s'occupe des rues, des marchés et des jeux.
  text: Magistrat chargé de la voirie, des marchés et des jeux publics. Offrir de beaux spectacles sert la suite de sa carrière.
  related: [cursus honorum]

- headword: censeur
  originalName: censor
  category: institution
  minLevel: 3
  child: Le magistrat qui compte les citoyens et surveille leur conduite.
  text: Magistrat élu tous les cinq ans pour recenser les citoyens et contrôler les mœurs. Il dresse la liste des membres du Sénat.
  related: [cens, Caton l'Ancien, Sénat]

- headword: tribun de la plèbe
  originalName: tribunus plebis
  category: institution
  minLevel: 3
  child: Le défenseur du peuple, qui peut dire non aux autres magistrats.
  text: Élu chargé de défendre le peuple, doté d'un droit de veto. Sa personne est inviolable.
  related: [plèbe, Tiberius Gracchus]

- headword: dictateur
  originalName: dictator
  category: institution
  minLevel: 3
  child: Le chef qui reçoit tous les pouvoirs pour six mois, en cas de danger.
  text: Magistrat extraordinaire investi des pleins pouvoirs pour six mois au plus. Sylla puis César s'affranchissent de cette limite.
  related: [Cincinnatus, Sylla, Jules César]

- headword: licteur
  originalName: lictor
  category: institution
  minLevel: 3
  child: Le garde qui marche devant un magistrat pour lui ouvrir le passage.
  text: Appariteur qui précède les hauts magistrats et exécute leurs ordres. Un consul en a douze.
  related: [faisceaux, consul]

- headword: proconsul
  originalName: proconsul
  category: institution
  minLevel: 4
  child: Un ancien chef de Rome envoyé gouverner une province.
  text: Magistrat sorti de charge qui exerce le pouvoir consulaire dans une province. C'est à ce titre que César conquiert la Gaule.
  related: [province, Jules César, Gaule]

- headword: légat
  originalName: legatus
  category: institution
  minLevel: 4
  child: L'homme à qui l'empereur confie le commandement d'une légion.
  text: Délégué du Sénat, d'un général ou de l'empereur. Selon les cas, il est ambassadeur, commandant de légion ou gouverneur.
  related: [légion, Sénat]

- headword: préfet du prétoire
  originalName: praefectus praetorio
  category: institution
  minLevel: 5
  child: Le chef des gardes de l'empereur.
  text: Commandant de la garde de l'empereur, choisi d'ordinaire parmi les chevaliers. Il devient l'un des premiers personnages de l'État.
  related: [garde prétorienne, Séjan]

- headword: maître de la cavalerie
  originalName: magister equitum
  category: institution
  minLevel: 6
  child: Le second que se choisit un dictateur.
  text: Adjoint nommé par le dictateur. Ses fonctions prennent fin avec celles de son chef.
  related: [dictateur]

- headword: cursus honorum
  originalName: cursus honorum
  category: institution
  minLevel: 3
  child: Les étapes à franchir, une à une, pour devenir consul.
  text: Ordre dans lequel s'exercent les magistratures. On est successivement questeur, souvent édile, puis préteur et consul.
  related: [questeur, édile, préteur, consul]

- headword: République romaine
  originalName: res publica
  category: institution
  minLevel: 3
  child: L'époque où Rome, sans roi ni empereur, élit ses chefs.
  text: Régime qui va de l'expulsion des rois, en 509 av. J.-C., à l'avènement d'Auguste. Le pouvoir s'y partage entre les magistrats, le Sénat et le peuple.
  related: [consul, comices, Auguste, Sénat]

- headword: principat
  originalName: principatus
  category: institution
  minLevel: 5
  child: Le régime créé par Auguste, qui se dit seulement premier des citoyens.
  text: Régime fondé par Auguste en 27 av. J.-C. Un seul homme y détient le pouvoir sous des apparences républicaines.
  related: [Auguste]

- headword: tétrarchie
  category: institution
  minLevel: 5
  child: Le gouvernement de l'Empire par quatre chefs à la fois.
  text: Gouvernement à quatre institué par Dioclétien en 293. Deux empereurs principaux y sont secondés par leurs deux successeurs désignés.
  related: [Dioclétien]

- headword: triumvirat
  originalName: triumviratus
  category: institution
  minLevel: 4
  child: L'alliance de trois hommes qui se partagent le pouvoir.
  text: Association de trois hommes à la tête de l'État. Le premier, simple entente privée, unit César, Pompée et Crassus ; le second, Octave, Marc Antoine et Lépide.
  related: [Jules César, Pompée, Crassus, Auguste]

- headword: comices
  originalName: comitia
  category: institution
  minLevel: 4
  child: Les assemblées où les citoyens viennent voter.
  text: "Assemblées du peuple, qui élisent les magistrats et votent les lois. On y vote par groupes : curies, centuries ou tribus."
  related: [Champ de Mars, citoyen]

- headword: plébiscite
  originalName: plebiscitum
  category: institution
  minLevel: 5
  child: Une décision votée par le peuple, sans les patriciens.
  text: Décision de l'assemblée de la plèbe, proposée par un tribun. À partir de 287 av. J.-C., elle s'impose à tous les citoyens.
  related: [plèbe]

- headword: patricien
  originalName: patricius
  category: institution
  minLevel: 3
  child: Un membre des plus anciennes familles nobles de Rome.
  text: Membre de l'aristocratie héréditaire qui prétend descendre des premiers sénateurs. Ces familles détiennent d'abord les magistratures et les sacerdoces.
  related: [plèbe, gens]

- headword: plèbe
  originalName: plebs
  category: institution
  minLevel: 3
  child: Tous les citoyens qui ne sont pas des vieilles familles nobles.
  text: Ensemble des citoyens qui ne sont pas patriciens. Elle conquiert peu à peu l'égalité politique, puis le mot désigne le petit peuple.
  related: [patricien, tribun de la plèbe]

- headword: chevalier
  originalName: eques
  category: institution
  minLevel: 4
  child: Un riche Romain, placé juste après les sénateurs.
  text: Membre du second ordre de l'État, qui servait à l'origine à cheval. Sous l'Empire, il doit posséder 400 000 sesterces.
  related: [publicain]

- headword: citoyen
  originalName: civis
  category: institution
  minLevel: 3
  child: Un homme libre qui a tous les droits d'un Romain.
  text: Homme libre qui jouit du droit de cité. Il peut voter, contracter un mariage légitime et faire appel d'une condamnation.
  related: [toge, édit de Caracalla]

- headword: esclave
  originalName: servus
  category: institution
  minLevel: 2
  child: Une personne privée de liberté, qui appartient à un maître.
  text: Personne privée de liberté, que le droit traite comme un bien. On le devient surtout par la naissance ou par la guerre.
  related: [affranchi, Spartacus]

- headword: affranchi
  originalName: libertus
  category: institution
  minLevel: 3
  child: Un homme à qui son maître a rendu la liberté.
  text: Homme libéré de la servitude par son maître, dont il prend le nom. Il garde des devoirs envers lui, mais ses enfants naissent libres.
  related: [esclave, Tiron]

- headword: client
  originalName: cliens
  category: institution
  minLevel: 3
  child: Un homme libre qui vient saluer chaque matin son riche protecteur.
  text: Homme libre placé sous la protection d'un patron. En échange, il le salue, l'escorte et le soutient aux élections.
  related: [sportule]

- headword: pérégrin
  originalName: peregrinus
  category: institution
  minLevel: 5
  child: Un habitant libre de l'Empire qui n'a pas les droits d'un Romain.
  text: Homme libre qui ne possède pas le droit de cité romaine. C'est le statut de la plupart des provinciaux jusqu'à l'édit de Caracalla.
  related: [édit de Caracalla]

- headword: gens
  originalName: gens
  category: institution
  minLevel: 4
  child: Toutes les familles qui portent le même nom et ont le même ancêtre.
  text: Groupe de familles qui portent le même nom et se réclament d'un ancêtre commun. César appartient à celle des Julii.
  related: [tria nomina, Jules César]

- headword: homme nouveau
  originalName: homo novus
  category: institution
  minLevel: 5
  child: Le premier de sa famille à devenir un grand magistrat.
  text: Premier membre d'une famille à entrer au Sénat ou à devenir consul. Marius et Cicéron en sont des exemples célèbres.
  related: [Sénat, Marius, Cicéron]

- headword: optimates
  originalName: optimates
  category: institution
  minLevel: 5
  child: Les hommes politiques qui défendent le pouvoir du Sénat.
  text: Tendance politique attachée à l'autorité du Sénat, à la fin de la République. Ses membres se disent « les meilleurs ».
  related: [populares, Sylla, Sénat]

- headword: populares
  originalName: populares
  category: institution
  minLevel: 5
  child: Les hommes politiques qui s'appuient sur le peuple pour faire des réformes.
  text: Tendance politique qui s'appuie sur les assemblées du peuple, à la fin de la République. Elle réclame des distributions de terres et de blé.
  related: [optimates, Tiberius Gracchus]

- headword: imperium
  originalName: imperium
  category: institution
  minLevel: 5
  child: Le pouvoir de commander l'armée et de rendre la justice.
  text: Pouvoir de commandement, civil et militaire, des magistrats supérieurs. Consuls, préteurs et dictateurs en sont revêtus.
  related: [consul, faisceaux]

- headword: imperator
  originalName: imperator
  category: institution
  minLevel: 4
  child: Le titre que les soldats crient à leur général victorieux.
  text: Titre décerné par les soldats à leur général victorieux. Auguste en fait son prénom, et le français en a tiré « empereur ».
  related: [triomphe, Auguste]

- headword: faisceaux
  originalName: fasces
  category: institution
  minLevel: 4
  child: Des baguettes liées autour d'une hache, signe du pouvoir.
  text: Baguettes liées par une courroie, emblème du droit de punir. Hors de la ville, on y ajoute une hache.
  related: [licteur, imperium]

- headword: chaise curule
  originalName: sella curulis
  category: institution
  minLevel: 4
  child: Le siège pliant réservé aux grands magistrats.
  text: Siège pliant orné d'ivoire, réservé aux hauts magistrats. Les Romains disaient le tenir des Étrusques.
  related: [consul, Étrusques]

- headword: SPQR
  originalName: Senatus populusque Romanus
  category: institution
  minLevel: 2
  child: Les quatre lettres qui veulent dire « le Sénat et le peuple romain ».
  text: Sigle signifiant « le Sénat et le peuple romain ». Gravé sur les monuments antiques, il figure toujours sur les armes de Rome.
  related: [Sénat]

- headword: loi des Douze Tables
  originalName: lex duodecim tabularum
  category: institution
  minLevel: 4
  child: Les premières règles écrites de Rome, affichées sur le Forum.
  text: Premier recueil écrit du droit romain, rédigé vers 450 av. J.-C. Enfant, Cicéron l'apprenait encore par cœur.
  related: [Cicéron]

- headword: mos majorum
  originalName: mos majorum
  category: institution
  minLevel: 4
  child: Les habitudes des ancêtres, que tout Romain doit respecter.
  text: Coutume des ancêtres, règle non écrite de la vie publique et privée. Elle prône le courage, la loyauté, la piété et la frugalité.
  related: [Caton l'Ancien]

- headword: cens
  originalName: census
  category: institution
  minLevel: 5
  child: Le grand comptage des citoyens et de leurs biens.
  text: Dénombrement des citoyens et de leur fortune, fait en principe tous les cinq ans. Il fixe le rang de chacun pour l'impôt, l'armée et le vote.
  related: [censeur, Servius Tullius]

- headword: province
  originalName: provincia
  category: institution
  minLevel: 3
  child: Un pays conquis, dirigé par un gouverneur romain.
  text: Territoire conquis hors d'Italie, soumis à l'impôt et confié à un gouverneur. La Sicile fut la première.
  related: [proconsul, Sicile]

- headword: colonie
  originalName: colonia
  category: institution
  minLevel: 4
  child: Une ville fondée par Rome pour y installer ses citoyens.
  text: Cité fondée par Rome en pays conquis, dont les habitants reçoivent des terres. Narbonne et Lugdunum en sont des exemples.
  related: [vétéran, Narbonne, Lugdunum]

- headword: municipe
  originalName: municipium
  category: institution
  minLevel: 6
  child: Une ville déjà existante qui devient romaine en gardant ses propres chefs.
  text: Cité préexistante qui reçoit le droit romain ou latin tout en s'administrant elle-même. Arpinum, patrie de Cicéron, a ce statut.
  related: [colonie, Arpinum, Cicéron]

- headword: publicain
  originalName: publicanus
  category: institution
  minLevel: 5
  child: Un homme d'affaires qui ramasse les impôts pour Rome.
  text: Homme d'affaires qui prend à ferme la levée d'un impôt ou un marché public. Ses abus le font détester dans les provinces.
  related: [chevalier]

- headword: annone
  originalName: annona
  category: institution
  minLevel: 5
  child: Le service qui fait venir le blé pour nourrir Rome.
  text: Service chargé de ravitailler Rome en blé. Auguste le confie à un préfet, qui surveille les arrivages d'Afrique et d'Égypte.
  related: [Ostie, Auguste, Égypte]

- headword: proscription
  originalName: proscriptio
  category: institution
  minLevel: 5
  child: L'affichage d'une liste d'ennemis mis hors la loi.
  text: Mise hors la loi, par voie d'affiche, d'adversaires dont les biens sont confisqués. Sylla l'inaugure en 82 av. J.-C. ; Cicéron est victime de celle de 43.
  related: [Sylla, Cicéron]

- headword: damnatio memoriae
  category: institution
  minLevel: 4
  child: La punition qui efface partout le nom et le portrait d'un mort.
  text: Nom moderne des sanctions qui effacent le souvenir d'un ennemi public. On martèle son nom et l'on abat ses statues, comme pour Domitien.
  related: [Domitien]

- headword: triomphe
  originalName: triumphus
  category: institution
  minLevel: 2
  child: Le grand défilé d'un général vainqueur dans les rues de Rome.
  text: Cortège solennel d'un général vainqueur, qui monte en char au Capitole. Le butin et les captifs le précèdent, ses soldats le suivent.
  related: [imperator, arc de triomphe, Capitole]

- headword: légion
  originalName: legio
  category: institution
  minLevel: 1
  child: Une grande troupe d'environ cinq mille soldats romains.
  text: Principale unité de l'armée, forte d'environ cinq mille citoyens. Sous l'Empire, elle compte dix cohortes et porte un numéro et un surnom.
  related: [cohorte, centurion, aigle légionnaire]

- headword: cohorte
  originalName: cohors
  category: institution
  minLevel: 3
  child: Un groupe d'environ cinq cents soldats.
  text: Unité d'environ cinq cents hommes, répartis en six centuries. Il en faut dix pour former une légion.
  related: [légion, centurie]

- headword: manipule
  originalName: manipulus
  category: institution
  minLevel: 5
  child: Un groupe de soldats formé de deux centuries.
  text: Unité formée de deux centuries. Elle est la base de la tactique romaine au temps des guerres puniques.
  related: [centurie, cohorte, guerres puniques]

- headword: centurie
  originalName: centuria
  category: institution
  minLevel: 3
  child: Un groupe d'environ quatre-vingts soldats.
  text: Unité d'environ quatre-vingts soldats, malgré son nom qui évoque la centaine. Le mot désigne aussi une unité de vote.
  related: [centurion, comices]

- headword: centurion
  originalName: centurio
  category: institution
  minLevel: 1
  child: L'officier qui mène quatre-vingts soldats, un bâton de vigne à la main.
  text: Officier, souvent sorti du rang, qui commande environ quatre-vingts hommes. Un cep de vigne est l'insigne de son autorité.
  related: [centurie, légion]

- headword: tribun militaire
  originalName: tribunus militum
  category: institution
  minLevel: 5
  child: L'un des six officiers supérieurs d'une légion.
  text: L'un des six officiers supérieurs d'une légion. Ce poste ouvre souvent la carrière d'un jeune noble.
  related: [légion, légat]

- headword: garde prétorienne
  originalName: cohortes praetoriae
  category: institution
  minLevel: 3
  child: Les soldats d'élite qui protègent l'empereur.
  text: Troupe d'élite chargée de protéger l'empereur à Rome. Elle fait et défait plusieurs princes, avant d'être dissoute par Constantin.
  related: [préfet du prétoire, Constantin]

- headword: auxiliaires
  originalName: auxilia
  category: institution
  minLevel: 4
  child: Les soldats non romains qui combattent aux côtés des légions.
  text: Soldats recrutés parmi les non-citoyens, souvent cavaliers ou archers. Sous l'Empire, vingt-cinq ans de service leur valent la citoyenneté.
  related: [légion, pérégrin]

- headword: vétéran
  originalName: veteranus
  category: institution
  minLevel: 3
  child: Un soldat qui a terminé ses longues années de service.
  text: Soldat libéré au terme de son service. Il reçoit une terre ou une somme d'argent.
  related: [colonie]

- headword: limes
  originalName: limes
  category: institution
  minLevel: 3
  child: La frontière surveillée de l'Empire, avec ses tours et ses forts.
  text: Zone frontière de l'Empire, jalonnée de routes, de tours et de forts. En Europe, elle suit en grande partie le Rhin et le Danube.
  related: [mur d'Hadrien, Rhin, Danube]

- headword: vestale
  originalName: virgo Vestalis
  category: institution
  minLevel: 2
  child: Une prêtresse qui ne doit jamais laisser s'éteindre le feu sacré.
  text: L'une des six prêtresses qui entretiennent le feu sacré de la cité. Choisie dans l'enfance, elle sert trente ans et doit rester chaste.
  related: [Vesta, temple de Vesta]

- headword: augure
  originalName: augur
  category: institution
  minLevel: 3
  child: Le prêtre qui observe les oiseaux pour connaître l'avis des dieux.
  text: Prêtre expert dans l'interprétation des signes du ciel et du vol des oiseaux. Il porte un bâton recourbé, le lituus.
  related: [auspices]

- headword: haruspice
  originalName: haruspex
  category: institution
  minLevel: 4
  child: Le devin qui examine le foie des animaux sacrifiés.
  text: Devin qui examine les entrailles des victimes. Son art vient des Étrusques.
  related: [augure, Étrusques]

- headword: grand pontife
  originalName: pontifex maximus
  category: institution
  minLevel: 4
  child: Le chef de la religion romaine.
  text: Chef du principal collège de prêtres, gardien du droit sacré et du calendrier. À partir d'Auguste, la charge revient à l'empereur.
  related: [Auguste]

- headword: flamine
  originalName: flamen
  category: institution
  minLevel: 5
  child: Un prêtre au bonnet à pointe, qui sert un seul dieu.
  text: Prêtre attaché au culte d'un seul dieu, coiffé d'un bonnet à pointe. Les trois principaux servent Jupiter, Mars et Quirinus.
  related: [Jupiter, Mars, Quirinus]

- headword: saliens
  originalName: Salii
  category: institution
  minLevel: 6
  child: Les prêtres de Mars qui dansent avec des boucliers sacrés.
  text: Prêtres de Mars qui parcourent la ville en dansant avec les boucliers sacrés. Leur chant archaïque était devenu presque incompréhensible.
  related: [Mars]

- headword: féciaux
  originalName: fetiales
  category: institution
  minLevel: 7
  child: Les prêtres chargés de déclarer la guerre selon les règles.
  text: Prêtres chargés des rites de déclaration de guerre et des traités. L'un d'eux ouvre les hostilités en lançant un javelot en terre ennemie.

- headword: auspices
  originalName: auspicia
  category: institution
  minLevel: 4
  child: Les signes donnés par les oiseaux avant une décision importante.
  text: Signes tirés du vol, du chant ou de l'appétit des oiseaux. Un magistrat les consulte avant tout acte public important.
  related: [augure]

- headword: Livres sibyllins
  originalName: libri Sibyllini
  category: institution
  minLevel: 5
  child: Les recueils de prophéties que Rome consulte en cas de malheur.
  text: Recueils d'oracles grecs, consultés sur ordre du Sénat après un prodige. Une vieille femme les aurait vendus au roi Tarquin.
  related: [Sibylle de Cumes, Sénat]

- headword: pomerium
  originalName: pomerium
  category: institution
  minLevel: 5
  child: La limite sacrée de Rome, qu'une armée ne doit pas franchir.
  text: Limite sacrée de la ville. En deçà, il est en principe interdit d'enterrer les morts et de conduire une armée.
  related: [fondation de Rome]

- headword: apothéose
  originalName: consecratio
  category: institution
  minLevel: 4
  child: La cérémonie qui fait d'un empereur mort un dieu.
  text: Admission d'un empereur défunt parmi les dieux, décidée par le Sénat. Un aigle lâché du bûcher figure sa montée au ciel.
  related: [culte impérial, Sénat]

- headword: culte impérial
  category: institution
  minLevel: 4
  child: Les honneurs religieux que toutes les provinces rendent au maître de Rome.
  text: Ensemble des honneurs religieux rendus au prince et à sa famille. Il exprime la loyauté des provinces, comme à l'autel de Lugdunum.
  related: [apothéose, Lugdunum]

- headword: suovétaurile
  originalName: suovetaurilia
  category: institution
  minLevel: 6
  child: Le sacrifice d'un porc, d'un mouton et d'un taureau.
  text: Sacrifice d'un porc, d'un bélier et d'un taureau, offert à Mars. Il purifie un champ, une armée ou le peuple entier.
  related: [Mars]

- headword: Saturnales
  originalName: Saturnalia
  category: institution
  minLevel: 2
  child: La fête de décembre où les maîtres servent leurs esclaves.
  text: Fêtes qui commencent le 17 décembre et suspendent l'ordre social. On échange des cadeaux, et les esclaves parlent librement à leurs maîtres.
  related: [Saturne]

- headword: Lupercales
  originalName: Lupercalia
  category: institution
  minLevel: 4
  child: La fête où des jeunes gens courent avec des lanières de peau.
  text: Fête de purification et de fécondité, célébrée le 15 février. Des hommes presque nus courent au pied du Palatin en frappant les passantes de lanières.
  related: [Lupercal, Palatin]

- headword: Parentalia
  originalName: Parentalia
  category: institution
  minLevel: 6
  child: Les jours de février où les familles fleurissent leurs tombes.
  text: Jours consacrés aux morts de la famille, du 13 au 21 février. Les temples ferment et l'on porte des offrandes sur les tombes.
  related: [Mânes]

- headword: Jeux séculaires
  originalName: ludi saeculares
  category: institution
  minLevel: 6
  child: Une fête si rare que personne ne devait la voir deux fois.
  text: Fêtes qui marquent l'entrée dans un nouveau siècle. Horace compose un hymne pour celles qu'Auguste célèbre en 17 av. J.-C.
  related: [Horace, Auguste]

- headword: calendrier julien
  category: institution
  minLevel: 3
  child: L'année de 365 jours voulue par César, avec ses années bissextiles.
  text: Division du temps instaurée par César, en vigueur à partir de 45 av. J.-C. L'année y compte 365 jours, et un de plus tous les quatre ans.
  related: [calendes, Jules César]

- headword: calendes
  originalName: kalendae
  category: institution
  minLevel: 3
  child: Le premier jour du mois chez les Romains.
  text: Premier jour du mois, date où l'on paie ses dettes. Les Grecs n'en avaient pas, d'où l'expression française qui signifie « jamais ».
  related: [nones, calendrier julien]

- headword: nones
  originalName: nonae
  category: institution
  minLevel: 5
  child: Le 5 ou le 7 du mois chez les Romains.
  text: Jour repère du mois, le neuvième avant les ides selon le compte romain. Il tombe le 7 en mars, mai, juillet et octobre, le 5 les autres mois.
  related: [calendes]

- headword: évergétisme
  category: institution
  minLevel: 6
  child: L'habitude des riches d'offrir des monuments et des fêtes à leur ville.
  text: Pratique des notables qui financent monuments, jeux et banquets pour leur cité. Le mot, moderne, vient du grec signifiant « bienfaiteur ».

- headword: vigiles
  originalName: vigiles
  category: institution
  minLevel: 3
  child: Les pompiers de Rome, qui font des rondes la nuit.
  text: Corps de pompiers et de gardes de nuit, créé par Auguste en l'an 6. Ses sept cohortes surveillent les quatorze régions de la ville.
  related: [Auguste]
