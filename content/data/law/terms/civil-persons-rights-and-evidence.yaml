- headword: sujet de droit
  domain: civil
  minLevel: 4
  plain: Être humain ou groupement capable de posséder des biens, d'avoir des dettes et d'aller en justice.
  licence: Être apte à être titulaire de prérogatives et tenu d'obligations. La catégorie réunit personnes physiques et personnes morales, par opposition aux choses.
  related: [personnalité juridique, personne physique, personne morale]
- headword: identité
  domain: civil
  minLevel: 1
  plain: Ce qui permet de savoir qui est une personne, comme son nom et sa date de naissance.
  licence: Ensemble des éléments qui individualisent une personne, tels ses nom, prénoms, sexe, date et lieu de naissance. Elle se prouve par tout moyen.
  related: [état civil, carte d'identité]
- headword: nom de famille
  domain: civil
  minLevel: 1
  plain: Mot que l'on reçoit de ses parents et qui sert, avec le prénom, à dire qui l'on est.
  licence: Appellation transmise en principe par la filiation. Les parents peuvent choisir celle de l'un, celle de l'autre ou les deux accolées dans l'ordre qu'ils veulent.
  articles: [civ 311-21]
  synonyms: [patronyme]
  contrasts: [nom d'usage, prénom]
  related: [changement de nom]
- headword: prénom
  domain: civil
  minLevel: 1
  plain: Mot choisi par les parents à la naissance pour appeler leur enfant, comme Léa ou Adam.
  licence: Appellation individuelle librement choisie par les parents et portée à l'acte de naissance. Le juge peut la supprimer si elle est contraire à l'intérêt de l'enfant.
  articles: [civ 57, civ 60]
  contrasts: [nom de famille]
  related: [identité]
- headword: nom d'usage
  domain: civil
  minLevel: 4
  plain: Façon de se faire appeler dans la vie courante, par exemple comme son époux, sans changer son état civil.
  licence: Appellation empruntée au conjoint ou au parent qui n'a pas transmis la sienne, que l'on peut porter par ajout ou substitution. Elle ne se transmet pas aux enfants.
  articles: [civ 225-1, civ 311-24-2]
  contrasts: [nom de famille, pseudonyme]
  related: [identité]
- headword: pseudonyme
  domain: civil
  minLevel: 3
  plain: Nom inventé qu'une personne se choisit pour une activité, par exemple pour écrire ou chanter.
  licence: Appellation de fantaisie librement choisie pour masquer son identité dans une activité particulière. Intransmissible, elle est protégée contre l'usurpation lorsqu'un usage notoire l'a consacrée.
  contrasts: [nom d'usage]
  related: [identité]
- headword: changement de nom
  domain: civil
  minLevel: 4
  plain: Démarche officielle pour ne plus s'appeler comme à sa naissance, par exemple afin de s'appeler comme son autre parent.
  licence: Modification du patronyme inscrit à l'état civil, autorisée par décret pour un intérêt légitime. Depuis 2022, un majeur peut aussi, une fois, prendre celui de l'autre parent par simple déclaration.
  articles: [civ 61, civ 61-3-1]
  related: [nom de famille]
- headword: identité de genre
  domain: civil
  minLevel: 4
  plain: Sentiment intime d'être une femme, un homme ou autre, qui peut différer du sexe inscrit à la naissance.
  licence: Appartenance sexuée vécue par une personne, conforme ou non à son état civil. Motif de discrimination prohibé, elle peut fonder une modification de la mention du sexe sans traitement médical.
  articles: [civ 61-5, pen 225-1]
  related: [état civil, discrimination]
- headword: résidence
  domain: civil
  minLevel: 3
  plain: Lieu où une personne habite réellement pendant un certain temps, même si ce n'est pas son adresse officielle.
  licence: Lieu où une personne demeure en fait, de façon assez stable. Elle peut être multiple et sert de rattachement à défaut de domicile connu.
  articles: [cpc 43]
  related: [domicile]
- headword: élection de domicile
  domain: civil
  minLevel: 5
  plain: Choix d'une adresse, par exemple celle de son avocat, pour recevoir les courriers officiels d'une affaire.
  licence: Désignation d'un lieu, distinct du principal établissement, où pourront être faites les significations et poursuites relatives à un acte.
  articles: [civ 111]
  related: [domicile]
- headword: acte d'état civil
  domain: civil
  minLevel: 3
  plain: Document officiel établi à la mairie pour prouver une naissance, un mariage ou un décès.
  licence: Écrit authentique par lequel un officier public communal ou consulaire constate, sur un registre, un événement intéressant la situation personnelle et familiale d'un individu.
  articles: [civ 34]
  variants: [acte de l'état civil]
  related: [état civil, acte de naissance, acte de décès]
- headword: acte de naissance
  domain: civil
  minLevel: 2
  plain: Document de la mairie qui indique où et quand un enfant est venu au monde, son nom et ses parents.
  licence: Écrit d'état civil dressé sur déclaration faite en principe dans les cinq jours de l'accouchement. Il énonce notamment le sexe, les prénoms et le nom de l'enfant.
  articles: [civ 55, civ 57]
  contrasts: [acte de décès]
  related: [acte d'état civil]
- headword: acte de décès
  domain: civil
  minLevel: 3
  plain: Document de la mairie qui prouve officiellement qu'une personne est morte.
  licence: Écrit d'état civil constatant la mort d'une personne, dressé dans la commune où elle est survenue sur la déclaration d'un parent ou d'une personne renseignée.
  articles: [civ 78]
  contrasts: [déclaration judiciaire de décès]
  related: [acte d'état civil, décès]
- headword: mention marginale
  domain: civil
  minLevel: 5
  plain: Note ajoutée sur un acte de naissance ou de mariage pour signaler un événement plus récent, comme un divorce.
  licence: Mesure de publicité consistant à inscrire, à côté d'un acte d'état civil, la référence d'un acte ou d'un jugement qui le complète ou le modifie.
  articles: [civ 49]
  related: [acte d'état civil, transcription]
- headword: transcription
  domain: civil
  minLevel: 5
  plain: Report, dans les registres français, d'un jugement ou d'un acte établi ailleurs, comme un mariage célébré à l'étranger.
  licence: Report sur les registres de l'état civil du contenu d'un acte dressé en un autre lieu, notamment à l'étranger, ou du dispositif d'un jugement.
  articles: [civ 171-5]
  related: [acte d'état civil, mention marginale]
- headword: répertoire civil
  domain: civil
  minLevel: 6
  plain: Registre qui permet de savoir si un adulte fait l'objet d'une mesure comme une tutelle.
  licence: Registre de publicité conservant les extraits de demandes et de décisions relatives notamment à la protection des majeurs et à l'absence. Une mention en marge de l'acte de naissance y renvoie.
  articles: [cpc 1057]
  related: [mention marginale, tutelle]
- headword: jugement supplétif
  domain: civil
  minLevel: 6
  plain: Décision d'un tribunal qui remplace un acte de naissance, de mariage ou de décès perdu ou jamais établi.
  licence: Décision tenant lieu d'un acte d'état civil inexistant, perdu ou détruit. Son dispositif est transcrit sur les registres.
  related: [acte d'état civil, transcription]
- headword: viabilité
  domain: civil
  minLevel: 5
  plain: Capacité d'un nouveau-né à survivre, parce que son corps est assez développé.
  licence: Aptitude du nouveau-né à survivre, tenant à sa maturité et à la présence des organes essentiels. Elle conditionne l'acquisition de la personnalité juridique.
  articles: [civ 318, civ 725]
  related: [personnalité juridique, enfant sans vie]
- headword: enfant sans vie
  domain: civil
  minLevel: 5
  plain: Bébé mort-né ou incapable de survivre, que ses parents peuvent faire inscrire à l'état civil.
  licence: Mort-né, ou nouveau-né non viable décédé avant sa déclaration, pour lequel est dressé un acte spécial. Il peut recevoir des prénoms et un nom, sans acquérir la personnalité juridique.
  articles: [civ 79-1]
  related: [viabilité]
- headword: livret de famille
  domain: civil
  minLevel: 2
  plain: Petit carnet officiel, remis au mariage ou à la première naissance, où sont inscrits les parents et leurs enfants.
  licence: Document réunissant les extraits des actes d'état civil d'un couple ou d'un parent et de ses enfants. Il a la même force probante que ces extraits.
  related: [acte d'état civil]
- headword: décès
  domain: civil
  minLevel: 2
  plain: Mort d'une personne, constatée par un médecin puis déclarée à la mairie.
  licence: Mort d'une personne physique, médicalement constatée. Elle met fin à la personnalité juridique, dissout le mariage et ouvre la succession.
  articles: [civ 227, civ 720]
  related: [acte de décès, succession]
- headword: absence
  domain: civil
  minLevel: 5
  plain: Situation d'une personne dont on n'a plus de nouvelles, sans savoir si elle est vivante ou morte.
  licence: État d'une personne qui a cessé de paraître à son domicile sans donner de nouvelles, hors de tout péril connu. D'abord présumée vivante, elle est tenue pour morte après un jugement déclaratif.
  articles: [civ 112, civ 122, civ 128]
  contrasts: [disparition]
  related: [présomption d'absence]
- headword: présomption d'absence
  domain: civil
  minLevel: 5
  plain: Première étape, où un juge fait gérer les biens d'une personne dont on est sans nouvelles, en la supposant vivante.
  licence: Phase, constatée par le juge des tutelles, durant laquelle une personne dont on est sans nouvelles est réputée vivante et représentée. Après dix ans, un jugement déclaratif peut être demandé.
  articles: [civ 112, civ 122]
  contrasts: [déclaration judiciaire de décès]
  related: [absence]
- headword: disparition
  domain: civil
  minLevel: 5
  plain: Situation d'une personne très probablement morte, par exemple dans un naufrage, mais dont le corps n'a pas été retrouvé.
  licence: Situation d'une personne dont le corps n'a pu être retrouvé après des circonstances de nature à mettre sa vie en danger. Sa mort peut être judiciairement déclarée sans délai.
  articles: [civ 88]
  contrasts: [absence]
  related: [déclaration judiciaire de décès]
- headword: déclaration judiciaire de décès
  domain: civil
  minLevel: 5
  plain: Décision d'un tribunal reconnaissant la mort d'une personne dont le corps est resté introuvable après un grave danger.
  licence: Jugement constatant la mort d'un disparu et en fixant la date. Transcrit à l'état civil, il tient lieu d'acte et peut être annulé si l'intéressé reparaît.
  articles: [civ 88, civ 91, civ 92]
  contrasts: [présomption d'absence]
  related: [disparition]
- headword: majorité
  domain: civil
  minLevel: 2
  plain: Âge, fixé à dix-huit ans, à partir duquel on est un adulte qui décide seul pour lui-même.
  licence: Âge, fixé à dix-huit ans accomplis depuis 1974, auquel une personne devient capable d'exercer elle-même ses droits. L'autorité parentale prend alors fin.
  otherSenses: [{ domain: constitutional, text: "Nombre de voix requis pour l'emporter dans un vote ; ensemble des élus qui soutiennent le Gouvernement." }]
  articles: [civ 414]
  related: [mineur, capacité d'exercice]
- headword: capacité de jouissance
  domain: civil
  minLevel: 5
  plain: Aptitude à avoir des droits, par exemple à être propriétaire, que possède même un bébé.
  licence: Aptitude à devenir titulaire de droits et d'obligations. Une personne physique ne peut en être privée que pour des droits déterminés, sans que la représentation y remédie.
  contrasts: [capacité d'exercice]
  related: [capacité, personnalité juridique]
- headword: capacité d'exercice
  domain: civil
  minLevel: 5
  plain: Aptitude à utiliser seul ses droits, par exemple à signer un contrat sans ses parents ni un tuteur.
  licence: Aptitude à mettre en œuvre soi-même ses droits, sans représentation ni assistance. Elle est restreinte chez le mineur non émancipé et le majeur protégé.
  articles: [civ 414, civ 1146]
  contrasts: [capacité de jouissance]
  related: [capacité, incapacité]
- headword: incapacité
  domain: civil
  minLevel: 4
  plain: Situation d'une personne à qui la loi ne permet pas de faire seule certains actes, souvent pour la protéger.
  licence: Inaptitude, établie par la loi, à être titulaire de certains droits ou à les exercer soi-même. Lorsqu'elle protège l'intéressé, elle est sanctionnée par la nullité relative.
  articles: [civ 1146, civ 1147]
  contrasts: [capacité]
  related: [capacité d'exercice, mineur]
- headword: discernement
  domain: civil
  minLevel: 4
  plain: Capacité de comprendre ce que l'on fait et d'en mesurer les conséquences.
  licence: Aptitude à comprendre la portée de ses actes. Elle conditionne la responsabilité pénale et l'audition du mineur en justice, mais non la responsabilité civile.
  articles: [civ 388-1, pen 122-1]
  related: [responsabilité pénale, mineur]
- headword: intégrité physique
  domain: civil
  minLevel: 3
  plain: Fait que le corps d'une personne soit préservé de toute blessure et de toute intervention non voulue.
  licence: État du corps préservé de toute atteinte, objet d'un droit de la personnalité. Une intervention suppose une nécessité médicale ou l'intérêt thérapeutique d'autrui, et en principe le consentement.
  articles: [civ 16-3]
  related: [inviolabilité du corps humain, dommage corporel]
- headword: inviolabilité du corps humain
  domain: civil
  minLevel: 5
  plain: Principe selon lequel personne ne peut blesser, opérer ou soigner quelqu'un contre sa volonté.
  licence: Principe d'ordre public interdisant aux tiers de porter atteinte à la personne dans sa chair sans son consentement, hors les cas prévus par la loi.
  articles: [civ 16-1, civ 16-3]
  contrasts: [non-patrimonialité du corps humain]
  related: [intégrité physique, consentement éclairé]
- headword: non-patrimonialité du corps humain
  domain: civil
  minLevel: 5
  plain: Principe selon lequel on ne peut vendre ni ses organes ni son sang, mais seulement les donner.
  licence: Principe interdisant de conférer une valeur pécuniaire à l'organisme d'une personne, à ses éléments ou à ses produits. Les conventions contraires sont nulles.
  articles: [civ 16-1, civ 16-5]
  contrasts: [inviolabilité du corps humain]
  related: [don d'organes]
- headword: indisponibilité de l'état des personnes
  domain: civil
  minLevel: 5
  plain: Principe selon lequel on ne peut pas vendre ou modifier à sa guise son nom, son âge ou sa filiation.
  licence: Principe soustrayant aux volontés privées les éléments de l'identité civile, qui ne peuvent être cédés ni abandonnés. Ils ne changent qu'aux conditions fixées par la loi.
  articles: [civ 323]
  related: [état civil]
- headword: bioéthique
  domain: civil
  minLevel: 4
  plain: Réflexion sur les limites à poser à la médecine et à la science quand elles touchent à la vie humaine.
  licence: Réflexion sur les enjeux moraux des sciences de la vie, et législation qui en procède. Les lois de 1994, plusieurs fois révisées, encadrent notamment greffes, génétique et procréation assistée.
  articles: [civ 16]
  related: [don d'organes, dignité de la personne humaine]
- headword: don d'organes
  domain: civil
  minLevel: 3
  plain: Fait de laisser prélever gratuitement un rein, un cœur ou un foie pour soigner une autre personne.
  licence: Cession gratuite d'un élément du corps en vue d'une greffe. Le vivant doit y consentir devant un magistrat ; après la mort, l'accord est présumé sauf refus exprimé.
  related: [non-patrimonialité du corps humain, bioéthique]
- headword: directives anticipées
  domain: civil
  minLevel: 4
  plain: Document où l'on écrit à l'avance les soins que l'on veut ou refuse en fin de vie.
  licence: Déclaration écrite et révocable d'un majeur sur les traitements de sa fin de vie, pour le cas où il ne pourrait plus s'exprimer. Elle s'impose au médecin, sauf urgence vitale ou caractère manifestement inapproprié.
  contrasts: [testament]
  related: [personne de confiance, obstination déraisonnable]
- headword: personne de confiance
  domain: civil
  minLevel: 4
  plain: Proche qu'un malade choisit pour l'accompagner et parler aux médecins s'il ne peut plus le faire.
  licence: Tiers désigné par écrit par un majeur pour témoigner de sa volonté auprès des soignants s'il est hors d'état de l'exprimer. Son témoignage prévaut sur celui des autres proches.
  related: [directives anticipées]
- headword: obstination déraisonnable
  domain: civil
  minLevel: 5
  plain: Fait de poursuivre des traitements devenus inutiles, qui ne font que prolonger artificiellement la vie.
  licence: Poursuite, prohibée par la loi, d'actes médicaux inutiles, disproportionnés ou sans autre effet que le maintien artificiel de la vie. Leur arrêt suppose une procédure collégiale si le patient ne peut s'exprimer.
  synonyms: [acharnement thérapeutique]
  related: [directives anticipées]
- headword: soins psychiatriques sans consentement
  domain: civil
  minLevel: 5
  plain: Traitement ou hospitalisation imposés à une personne atteinte de graves troubles mentaux, sous le contrôle d'un juge.
  licence: Prise en charge contrainte de troubles mentaux, à la demande d'un tiers, pour péril imminent ou sur décision préfectorale. L'hospitalisation complète ne peut dépasser douze jours sans contrôle du juge judiciaire.
  related: [liberté individuelle]
- headword: consentement éclairé
  domain: civil
  minLevel: 4
  plain: Accord qu'un patient donne à un soin après avoir été bien informé de son utilité et de ses risques.
  licence: Accord donné à un acte médical après une information loyale sur ses bénéfices, ses risques et ses alternatives. Il peut être retiré à tout moment.
  articles: [civ 16-3]
  related: [consentement, préjudice d'impréparation]
- headword: secret médical
  domain: civil
  minLevel: 3
  plain: Obligation pour les soignants de ne pas révéler ce qu'ils savent de leurs patients.
  licence: Obligation des professionnels de santé de taire tout ce qu'ils ont appris sur un patient. Pénalement sanctionnée, elle n'est pas opposable à celui-ci et survit à son décès.
  articles: [pen 226-13]
  related: [secret professionnel, vie privée]
- headword: interruption volontaire de grossesse
  domain: civil
  minLevel: 3
  plain: Acte médical demandé par une femme enceinte qui a décidé de ne pas le rester.
  licence: Avortement pratiqué à la seule demande de la femme, jusqu'à la fin de la quatorzième semaine. Autorisé par la loi Veil de 1975, il est une liberté garantie par la Constitution depuis 2024.
  articles: [const 34]
  acronym: IVG
  related: [bioéthique]
- headword: droit extrapatrimonial
  domain: civil
  minLevel: 5
  plain: Droit attaché à la personne, qui n'a pas de prix et ne peut pas être vendu, comme le respect de l'honneur.
  licence: Prérogative sans valeur pécuniaire directe, en principe incessible, intransmissible, insaisissable et imprescriptible. Sa violation peut néanmoins être réparée en argent.
  contrasts: [droits patrimoniaux]
  related: [droits de la personnalité, droit subjectif]
- headword: droits patrimoniaux
  domain: civil
  minLevel: 5
  plain: Droits qui ont une valeur en argent et que l'on peut vendre ou laisser à ses héritiers.
  licence: Prérogatives évaluables en argent, en principe cessibles, transmissibles, saisissables et prescriptibles. Elles sont réelles, personnelles ou intellectuelles.
  variants: [droit patrimonial]
  contrasts: [droit extrapatrimonial]
  related: [patrimoine, droit réel, droit personnel]
- headword: droit personnel
  domain: civil
  minLevel: 5
  plain: Pouvoir d'exiger de quelqu'un qu'il paie une somme, rende un service ou s'abstienne de quelque chose.
  licence: Pouvoir d'un créancier d'exiger une prestation d'un débiteur déterminé. Il ne confère par lui-même ni droit de suite ni droit de préférence.
  contrasts: [droit réel]
  related: [obligation, créance]
- headword: droit acquis
  domain: civil
  minLevel: 5
  plain: Avantage définitivement obtenu, qu'un changement de règle ne peut plus retirer.
  licence: Prérogative définitivement entrée dans le patrimoine d'une personne, que la loi nouvelle doit respecter. La doctrine classique l'opposait à la simple expectative.
  contrasts: [droit éventuel]
  related: [non-rétroactivité des lois]
- headword: droit éventuel
  domain: civil
  minLevel: 6
  plain: Avantage encore en germe, qui n'existera vraiment que si un élément essentiel survient plus tard.
  licence: Prérogative en formation, à laquelle manque encore un élément essentiel à son existence. Plus consistante qu'une simple espérance, elle peut justifier des mesures conservatoires.
  contrasts: [droit acquis]
  related: [droit subjectif]
- headword: droit potestatif
  domain: civil
  minLevel: 6
  plain: Pouvoir de changer par sa seule décision la situation de quelqu'un d'autre, qui ne peut pas s'y opposer.
  licence: Pouvoir de créer, modifier ou éteindre unilatéralement une situation juridique intéressant autrui, qui ne peut que le subir. L'option et la faculté de rétractation en sont des exemples.
  related: [droit subjectif, promesse unilatérale]
- headword: tiers
  domain: civil
  minLevel: 4
  plain: Personne extérieure à un contrat ou à un procès, comme le voisin d'un locataire.
  licence: Personne qui n'est ni partie ni représentée à un acte ou à une instance. Elle n'est pas obligée par le contrat, mais doit respecter la situation qu'il crée.
  articles: [civ 1199, civ 1200]
  related: [effet relatif, opposabilité]
- headword: ayant cause
  domain: civil
  minLevel: 5
  plain: Personne qui a reçu ses droits d'une autre, comme un héritier ou un acheteur.
  licence: Personne qui tient son droit d'une autre, appelée son auteur. Elle recueille tout un patrimoine, une quote-part de celui-ci ou seulement un bien déterminé.
  related: [ayant droit]
- headword: ayant droit
  domain: civil
  minLevel: 4
  plain: Personne qui bénéficie d'un avantage grâce à son lien avec une autre, comme l'enfant d'un assuré.
  licence: Titulaire d'une prérogative ou d'une prestation, spécialement en raison de son lien avec un assuré, une victime ou un auteur décédé.
  related: [ayant cause]
- headword: opposabilité
  domain: civil
  minLevel: 5
  plain: Qualité d'un droit ou d'un acte que tout le monde doit respecter, même ceux qui n'y ont pas participé.
  licence: Aptitude d'un acte, d'un droit ou d'un jugement à s'imposer aux tiers comme un fait, sans les rendre débiteurs. Elle dépend souvent d'une publicité.
  articles: [civ 1200]
  contrasts: [inopposabilité]
  related: [tiers, erga omnes]
- headword: inopposabilité
  domain: civil
  minLevel: 5
  plain: Situation d'un acte qui reste valable entre ses auteurs, mais que les autres ont le droit d'ignorer.
  licence: Inefficacité, à l'égard des tiers, d'un acte qui demeure valable entre les parties. Elle sanctionne notamment la fraude ou le défaut de publicité.
  articles: [civ 1341-2]
  contrasts: [nullité, opposabilité]
  related: [tiers]
- headword: acte conservatoire
  domain: civil
  minLevel: 5
  plain: Démarche nécessaire pour éviter de perdre un bien ou un droit, comme faire réparer d'urgence un toit.
  licence: Opération destinée à sauvegarder un patrimoine ou à soustraire un bien à un péril, sans compromettre les droits de son titulaire. Tout indivisaire peut l'accomplir seul.
  articles: [civ 815-2]
  contrasts: [acte de disposition]
  related: [acte d'administration]
- headword: acte d'administration
  domain: civil
  minLevel: 5
  plain: Opération de gestion courante d'un bien, comme en percevoir les loyers ou l'entretenir.
  licence: Opération d'exploitation ou de mise en valeur normale d'un patrimoine, sans risque anormal pour sa substance. Le tuteur peut l'accomplir seul.
  articles: [civ 496, civ 504]
  contrasts: [acte de disposition]
  related: [acte conservatoire]
- headword: acte de disposition
  domain: civil
  minLevel: 5
  plain: Opération grave qui change durablement ce que l'on possède, comme vendre ou donner sa maison.
  licence: Opération engageant un patrimoine de manière durable et substantielle, telle la vente d'un immeuble ou l'hypothèque. Le tuteur ne peut l'accomplir sans autorisation.
  articles: [civ 496, civ 505]
  contrasts: [acte d'administration, acte conservatoire]
  related: [patrimoine]
- headword: acte unilatéral
  domain: civil
  minLevel: 5
  plain: Décision d'une seule personne qui suffit à produire des effets juridiques, comme un testament.
  licence: Manifestation d'une seule volonté destinée à produire des effets de droit, telle la reconnaissance d'un enfant ou la renonciation. Les règles des contrats s'y appliquent en tant que de raison.
  articles: [civ 1100-1]
  contrasts: [contrat]
  related: [acte juridique]
- headword: acte déclaratif
  domain: civil
  minLevel: 6
  plain: Document ou jugement qui constate une situation existant déjà, sans rien créer de nouveau.
  licence: Opération qui constate un droit ou une situation préexistants, comme la reconnaissance d'un enfant ou le partage. Ses effets remontent à la naissance de cette situation.
  contrasts: [acte constitutif, acte translatif]
  related: [acte juridique, acte récognitif]
- headword: acte translatif
  domain: civil
  minLevel: 6
  plain: Opération qui fait passer un bien ou un droit d'une personne à une autre, comme une vente.
  licence: Opération faisant passer un droit existant d'un patrimoine à un autre. L'acquéreur le reçoit en principe avec les charges et les vices qui l'affectaient.
  contrasts: [acte déclaratif]
  related: [acte juridique, vente]
- headword: acte constitutif
  domain: civil
  minLevel: 6
  plain: Opération qui fait naître un droit ou une situation qui n'existait pas auparavant.
  licence: Opération créant un droit ou un état nouveau, comme l'établissement d'une servitude ou l'adoption. Ses effets ne valent en principe que pour l'avenir.
  contrasts: [acte déclaratif]
  related: [acte juridique]
- headword: imprescriptibilité
  domain: civil
  minLevel: 5
  plain: Qualité d'un droit ou d'une poursuite que le temps ne fait jamais disparaître.
  licence: Caractère d'un droit ou d'une action que l'écoulement du temps ne peut éteindre, ou d'un bien qu'il ne peut faire acquérir. Ainsi, la propriété ne se perd pas par le non-usage.
  articles: [civ 2227]
  related: [prescription extinctive, domaine public]
- headword: suspension de la prescription
  domain: civil
  minLevel: 5
  plain: Pause dans le délai pour agir en justice, qui reprend ensuite là où il s'était arrêté.
  licence: Arrêt temporaire du cours d'un délai pour agir, sans effacement du temps déjà écoulé. Elle résulte notamment de la minorité, d'une médiation ou d'une impossibilité d'agir.
  articles: [civ 2230]
  contrasts: [interruption de la prescription]
  related: [prescription extinctive]
- headword: interruption de la prescription
  domain: civil
  minLevel: 5
  plain: Remise à zéro du délai pour agir en justice, par exemple lorsque le débiteur reconnaît sa dette.
  licence: Effacement du temps déjà écoulé, qui fait courir un nouveau délai de même durée. Elle résulte notamment d'une reconnaissance du débiteur, d'une demande en justice ou d'un acte d'exécution forcée.
  articles: [civ 2231]
  contrasts: [suspension de la prescription]
  related: [prescription extinctive]
- headword: délai butoir
  domain: civil
  minLevel: 6
  plain: Limite au-delà de laquelle on ne peut plus agir en justice, même si l'on a découvert son droit très tard.
  licence: Durée maximale, en principe de vingt ans depuis la naissance du droit, que les reports et suspensions de la prescription ne peuvent dépasser. Le dommage corporel y échappe.
  articles: [civ 2232]
  related: [prescription extinctive, délai préfix]
- headword: délai préfix
  domain: civil
  minLevel: 6
  plain: Temps strict accordé pour faire une démarche, qui ne peut normalement pas être mis en pause.
  licence: Temps imparti pour agir à peine de forclusion, en principe insusceptible de suspension. Une demande en justice l'interrompt néanmoins.
  articles: [civ 2220, civ 2241]
  related: [forclusion, délai butoir]
- headword: signature
  domain: civil
  minLevel: 1
  plain: Nom que l'on trace à sa façon au bas d'un papier pour montrer que l'on est d'accord.
  licence: Marque personnelle qui identifie l'auteur d'un acte et manifeste son consentement. Apposée par un officier public, elle confère l'authenticité.
  articles: [civ 1367]
  related: [signature électronique, acte sous signature privée]
- headword: signature électronique
  domain: civil
  minLevel: 4
  plain: Procédé informatique qui permet d'approuver un document à distance en prouvant qui l'on est.
  licence: Procédé numérique fiable d'identification, garantissant son lien avec l'acte auquel il s'attache. Sa fiabilité est présumée lorsqu'il est qualifié au sens du droit européen.
  articles: [civ 1367]
  related: [signature, écrit électronique]
- headword: écrit électronique
  domain: civil
  minLevel: 5
  plain: Document informatique qui peut servir de preuve autant qu'un papier, si l'on sait de qui il vient et qu'il est intact.
  licence: Document numérique doté de la même force probante que le papier, pourvu que son auteur soit identifiable et que son intégrité soit garantie.
  articles: [civ 1366]
  related: [preuve littérale, signature électronique]
- headword: preuve littérale
  domain: civil
  minLevel: 5
  plain: Démonstration d'un droit au moyen d'un document rédigé et signé, sur papier ou sur ordinateur.
  licence: Mode probatoire résultant d'un écrit, authentique ou sous signature privée, quel qu'en soit le support. Il est en principe exigé pour les actes juridiques dépassant un montant fixé par décret.
  articles: [civ 1359, civ 1364]
  synonyms: [preuve par écrit]
  contrasts: [témoignage]
  related: [preuve parfaite, preuve]
- headword: preuve parfaite
  domain: civil
  minLevel: 5
  plain: Moyen de démontrer un fait si solide que le juge est obligé d'en tenir compte, comme un contrat signé.
  licence: Mode probatoire dont la loi fixe la force et qui lie le juge. La catégorie comprend l'écrit, l'aveu judiciaire et le serment décisoire.
  related: [preuve littérale, aveu judiciaire, serment décisoire]
- headword: commencement de preuve par écrit
  domain: civil
  minLevel: 5
  plain: Document venant de l'adversaire, comme une lettre, qui rend une affirmation crédible sans suffire à la démontrer.
  licence: Document émanant de celui qui conteste un acte et rendant vraisemblable ce qui est allégué. Corroboré par un autre élément, il supplée le titre normalement exigé.
  articles: [civ 1361, civ 1362]
  related: [preuve littérale]
- headword: copie fiable
  domain: civil
  minLevel: 6
  plain: Reproduction d'un document assez fidèle et durable pour valoir autant que l'original.
  licence: Reproduction d'un acte ayant la même force probante que l'original, en raison de sa fidélité et de son intégrité. Si l'original subsiste, sa présentation peut toujours être exigée.
  articles: [civ 1379]
  related: [preuve littérale]
- headword: date certaine
  domain: civil
  minLevel: 5
  plain: Jour à partir duquel personne ne peut plus contester qu'un document privé existait.
  licence: Moment où l'existence d'un acte sous signature privée devient incontestable pour les tiers. Il résulte de l'enregistrement, du décès d'un signataire ou de sa relation dans un acte authentique.
  articles: [civ 1377]
  related: [acte sous signature privée, opposabilité]
- headword: formalité du double
  domain: civil
  minLevel: 5
  plain: Règle qui demande d'établir un exemplaire signé du contrat pour chacun de ceux qui s'engagent.
  licence: Exigence probatoire d'établir l'acte privé constatant un contrat synallagmatique en autant d'originaux que de parties ayant un intérêt distinct, sauf dépôt d'un exemplaire unique chez un tiers.
  articles: [civ 1375]
  variants: [double original]
  related: [acte sous signature privée]
- headword: acte notarié
  domain: civil
  minLevel: 4
  plain: Document officiel rédigé par l'officier public chez qui l'on signe la vente d'une maison ou une donation.
  licence: Écrit authentique reçu par l'officier public chargé d'authentifier les conventions des particuliers. Revêtu de la formule exécutoire, il permet une saisie sans jugement.
  contrasts: [acte d'avocat]
  related: [acte authentique, notaire]
- headword: acte d'avocat
  domain: civil
  minLevel: 5
  plain: Contrat privé que les conseils des parties signent aussi, ce qui le rend plus difficile à contester.
  licence: Écrit sous signature privée contresigné par le ou les conseils des parties, qui fait foi de leur écriture et de leur signature. Il n'est pas authentique.
  articles: [civ 1374]
  contrasts: [acte notarié]
  related: [acte sous signature privée]
- headword: acte de notoriété
  domain: civil
  minLevel: 5
  plain: Document par lequel un officier public constate un fait connu de l'entourage, par exemple qui sont les héritiers d'un défunt.
  licence: Écrit authentique recueillant des déclarations pour établir la qualité d'héritier ou une possession d'état. Il fait foi jusqu'à preuve contraire.
  articles: [civ 730-1, civ 317]
  related: [acte notarié, succession]
- headword: acte récognitif
  domain: civil
  minLevel: 7
  plain: Nouveau document par lequel on admet l'existence d'un droit déjà inscrit dans un document plus ancien.
  licence: Écrit par lequel une personne admet un droit déjà constaté par un titre antérieur. Il ne dispense de produire celui-ci que s'il en relate spécialement la teneur.
  articles: [civ 1380]
  related: [preuve littérale, acte déclaratif]
- headword: témoignage
  domain: civil
  minLevel: 2
  plain: Récit qu'une personne fait à la police ou au juge de ce qu'elle a vu ou entendu.
  licence: Déclaration par laquelle un tiers relate, oralement ou par attestation, des faits dont il a eu personnellement connaissance. Le juge en apprécie librement la valeur.
  articles: [civ 1381, cpc 199]
  contrasts: [aveu]
  related: [témoin, preuve]
- headword: aveu
  domain: civil
  minLevel: 2
  plain: Fait de reconnaître soi-même une chose qui peut nous donner tort.
  licence: Déclaration par laquelle une personne reconnaît un fait de nature à produire contre elle des conséquences juridiques. Au pénal, il est laissé à la libre appréciation des juges.
  articles: [civ 1383, cpp 428]
  contrasts: [témoignage]
  related: [aveu judiciaire, aveu extrajudiciaire]
- headword: aveu judiciaire
  domain: civil
  minLevel: 5
  plain: Reconnaissance, pendant le procès lui-même, d'un fait qui nous donne tort et que le juge doit alors tenir pour vrai.
  licence: Reconnaissance d'un fait défavorable, faite dans l'instance par une partie ou son représentant spécialement mandaté. Elle fait foi, est indivisible et ne se révoque que pour erreur de fait.
  articles: [civ 1383-2]
  contrasts: [aveu extrajudiciaire]
  related: [aveu, preuve parfaite]
- headword: aveu extrajudiciaire
  domain: civil
  minLevel: 5
  plain: Reconnaissance d'un fait qui nous donne tort, faite en dehors du procès, par exemple dans une lettre.
  licence: Reconnaissance d'un fait défavorable intervenue hors de l'instance en cours. Le juge en apprécie la valeur ; purement verbale, elle n'est reçue que si la preuve est libre.
  articles: [civ 1383-1]
  contrasts: [aveu judiciaire]
  related: [aveu]
- headword: serment
  domain: civil
  minLevel: 2
  plain: Promesse solennelle de dire la vérité ou de bien remplir sa mission.
  licence: Déclaration solennelle par laquelle une personne affirme la vérité d'un fait ou s'engage à bien se conduire. Il est dit probatoire dans le premier cas, promissoire dans le second.
  articles: [civ 1384]
  related: [serment décisoire, serment déféré d'office]
- headword: serment décisoire
  domain: civil
  minLevel: 5
  plain: Défi lancé à son adversaire de jurer qu'il dit vrai ; s'il jure, il gagne le procès.
  licence: Affirmation solennelle qu'une partie demande à l'autre pour en faire dépendre le jugement. Celle qui refuse de jurer, sans renvoyer le défi à son adversaire, succombe.
  articles: [civ 1384, civ 1385-2]
  contrasts: [serment déféré d'office]
  related: [serment, preuve parfaite]
- headword: serment déféré d'office
  domain: civil
  minLevel: 6
  plain: Demande faite par le juge à un plaideur de jurer qu'il dit vrai, pour compléter des preuves insuffisantes.
  licence: Affirmation solennelle que le juge demande de lui-même à une partie dont la prétention n'est ni pleinement justifiée ni dénuée de preuves. Elle ne le lie pas.
  articles: [civ 1386, civ 1386-1]
  synonyms: [serment supplétoire]
  contrasts: [serment décisoire]
  related: [serment]
- headword: liberté de la preuve
  domain: civil
  minLevel: 5
  plain: Possibilité de convaincre le juge par n'importe quel moyen, comme des témoins, des photos ou des messages.
  licence: Principe admettant tous les modes probatoires, sauf disposition contraire. Il vaut pour les faits juridiques, contre les commerçants et en matière pénale.
  articles: [civ 1358, cpp 427]
  related: [preuve, droit à la preuve]
- headword: loyauté de la preuve
  domain: civil
  minLevel: 5
  plain: Exigence de ne pas piéger son adversaire pour obtenir de quoi convaincre le juge.
  licence: Principe réprouvant les éléments obtenus par stratagème ou à l'insu d'autrui. Depuis 2023, le juge civil peut les admettre s'ils sont indispensables et que l'atteinte est strictement proportionnée.
  articles: [cpc 9]
  related: [droit à la preuve, preuve]
- headword: droit à la preuve
  domain: civil
  minLevel: 6
  plain: Possibilité pour un plaideur d'obtenir et de présenter les pièces dont il a besoin, parfois même si elles touchent à un secret.
  licence: Faculté, tirée du procès équitable, de produire ou d'obtenir les éléments nécessaires au succès de sa prétention. Elle justifie une atteinte indispensable et proportionnée aux droits adverses.
  articles: [cedh 6]
  related: [loyauté de la preuve, procès équitable]
- headword: présomption simple
  domain: civil
  minLevel: 5
  plain: Fait que la loi tient pour vrai tant que personne n'a démontré le contraire.
  licence: Supposition légale qui peut être renversée par tout moyen de preuve, comme celle de la bonne foi. Elle déplace la charge probatoire sur l'adversaire.
  articles: [civ 1354]
  synonyms: [présomption réfragable]
  related: [présomption, présomption légale, irréfragable]
- headword: présomption légale
  domain: civil
  minLevel: 5
  plain: Déduction imposée par un texte, qui dispense une personne de prouver un fait, comme la paternité du mari.
  licence: Conséquence qu'un texte attache à certains actes ou faits en les tenant pour certains, et qui dispense de preuve son bénéficiaire. Elle est simple, mixte ou irréfragable.
  articles: [civ 1354]
  contrasts: [présomption judiciaire]
  related: [présomption, présomption simple]
- headword: présomption judiciaire
  domain: civil
  minLevel: 5
  plain: Conclusion qu'un tribunal tire lui-même de plusieurs indices, comme des traces de freinage révélant la vitesse.
  licence: Induction que le magistrat tire librement d'indices graves, précis et concordants. Elle n'est admise que lorsque la preuve peut se faire par tout moyen.
  articles: [civ 1382]
  synonyms: [présomption du fait de l'homme]
  contrasts: [présomption légale]
  related: [présomption, faisceau d'indices]
- headword: irréfragable
  kind: adjective
  domain: civil
  minLevel: 5
  plain: Se dit de ce que la loi tient pour vrai sans permettre de démontrer le contraire.
  licence: Se dit d'une présomption qu'aucune preuve contraire ne peut renverser. Un contrat ne peut en établir une au profit de l'une des parties.
  articles: [civ 1354, civ 1356]
  related: [présomption légale, présomption simple]
